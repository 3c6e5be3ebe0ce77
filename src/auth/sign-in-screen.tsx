import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useBackend } from '@/api/account';
import { signInWithGoogle } from '@/api/auth';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ErrorCallout, OfflineBanner } from '@/components/callout';
import { Column, Row } from '@/components/layout';
import { LightStatusBar } from '@/components/light-status-bar';
import { Page } from '@/components/page';
import { useServices } from '@/device/services';
import { ArtworkFan, typical } from '@/places/artwork-fan';
import { useRoom } from '@/theme/look';
import { iconSizes, sizes } from '@/theme/measures';

import mark from '../../assets/mark.png';
import { VisitorContext } from './visitor';

const problems = {
  cancelled: 'Sign-in was cancelled before it finished.',
  failed: "We couldn't sign you in. Check your connection and try again.",
};

export function SignInScreen(): ReactNode {
  const backend = useBackend();
  const { getGoogleIdToken } = useServices();
  const { short } = useRoom();
  const connecting = use(VisitorContext).stage === 'connecting';

  const signIn = useMutation({
    mutationFn: async () => {
      const idToken = await getGoogleIdToken();
      if (idToken !== null) await signInWithGoogle(backend, idToken);
      return { cancelled: idToken === null };
    },
  });
  const problem = signIn.isError ? problems.failed : signIn.data?.cancelled && problems.cancelled;

  return (
    <Page
      ground="celebration"
      header={
        <Row centered style={styles.brand}>
          <Image source={mark} contentFit="contain" style={styles.mark} />
          <AppText variant="title" color="onCelebration">
            Yeswhere
          </AppText>
        </Row>
      }
      footer={
        <>
          {problem ? (
            <ErrorCallout message={problem} />
          ) : (
            <OfflineBanner detail="Signing in needs a connection." />
          )}
          <Button
            kind="bright"
            label={problem ? 'Retry' : 'Continue with Google'}
            busy={signIn.isPending || connecting}
            onPress={() => signIn.mutate()}
          />
          <Button
            kind="bare"
            small
            icon="lock"
            label="How we keep your data"
            onPress={() => router.push('/privacy')}
          />
        </>
      }
    >
      <LightStatusBar />
      <Column fill gap={short ? 'xs' : 'xl'} style={styles.pitch}>
        <ArtworkFan
          subjects={[typical('bar'), typical('restaurant'), typical('outdoor')]}
          height={short ? sizes.smallFan : sizes.largeFan}
        />
        <Column gap="md">
          <AppText role="heading" variant={short ? 'title' : 'hero'} color="onCelebration" centered>
            Find the place you all say yes to
          </AppText>
          <AppText color="onCelebration" centered>
            Everyone swipes on nearby places in private. The first one you all like is the plan.
          </AppText>
        </Column>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { minHeight: sizes.tap },
  mark: { width: iconSizes.xl, height: iconSizes.xl },
  pitch: { justifyContent: 'center' },
});
