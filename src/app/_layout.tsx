import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { usePromptReconnect } from '@/api/reconnect';
import { GuardedStack } from '@/auth/guarded-stack';
import { AppFrame } from '@/components/app-frame';
import { useReportAppStatus } from '@/device/app-status';

export { RecoveryScreen as ErrorBoundary } from '@/components/recovery-screen';

void SplashScreen.preventAutoHideAsync();

export default function AppLayout(): ReactNode {
  useReportAppStatus();
  usePromptReconnect();
  return (
    <AppFrame>
      <GuardedStack />
    </AppFrame>
  );
}
