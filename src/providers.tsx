import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { BackendContext } from './api/account';
import type { Backend } from './api/backend';
import { createQueryClient } from './api/query-client';
import { ServicesContext, type Services } from './device/services';

export type Handed = { backend: Backend; services: Services };

export function Providers({
  backend,
  services,
  children,
}: Handed & { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <BackendContext value={backend}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </BackendContext>
    </ServicesContext>
  );
}
