import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AccountContext } from '@/api/account';
import { iconFont } from '@/components/icon';
import { useAppearance } from '@/theme/appearance';
import { fontFiles } from '@/theme/typography';

import { useForgetWhenSignedOut } from './sign-out';
import { useVisitor } from './use-visitor';
import { VisitorContext } from './visitor';

/** Keeps the splash up until the fonts, the theme and the visitor are known. */
export function GuardedStack(): ReactNode {
  const visitor = useVisitor();
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFont });
  const appearanceLoaded = useAppearance((state) => state.loaded);
  const { stage } = visitor;
  const started = (fontsLoaded || fontError !== null) && appearanceLoaded && stage !== 'starting';

  useForgetWhenSignedOut(stage === 'signed-out');
  useEffect(() => {
    if (started) SplashScreen.hide();
  }, [started]);

  if (!started) return null;
  return (
    <VisitorContext value={visitor}>
      <AccountContext value={'account' in visitor ? visitor.account : null}>
        <Stack screenOptions={{ headerShown: false }}>
          {/* Nothing may stand above this group here, or a link into it would mount it twice. */}
          <Stack.Protected guard={stage === 'ready'}>
            <Stack.Screen name="(inside)" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'needs-profile'}>
            <Stack.Screen name="profile-setup" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'signed-out' || stage === 'connecting'}>
            <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
            <Stack.Screen name="privacy" />
          </Stack.Protected>
        </Stack>
      </AccountContext>
    </VisitorContext>
  );
}
