import { useQuery } from '@tanstack/react-query';

import type { Formats } from './formats';
import { useServices } from './services';

/** Read once, and again on each return to the app, which is when the settings can have changed. */
export function useFormats(): Formats {
  const { formats } = useServices();
  return useQuery({
    queryKey: ['formats'],
    queryFn: formats,
    initialData: formats,
    refetchOnMount: false,
  }).data;
}
