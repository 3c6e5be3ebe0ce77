import type { ReactNode } from 'react';

import { useAccount } from '@/api/account';
import { useAction } from '@/api/use-call';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { OfflineBanner } from '@/components/callout';
import { showError } from '@/components/toast';
import { TabTitle } from '@/components/top-bar';
import { clipped } from '@domain/fields';
import { limits } from '@domain/limits';

import { ProfileForm } from './profile-form';
import { signOut } from './sign-out';

function firstNameOf(fullName: string | null): string {
  const [first = ''] = (fullName ?? '').trim().split(/\s+/);
  return clipped(first, limits.displayNameLength);
}

export function ProfileSetupScreen(): ReactNode {
  const account = useAccount();
  const { google } = account;
  const createProfile = useAction('createProfile');

  return (
    <ProfileForm
      header={
        <TabTitle
          title="Welcome"
          trailing={
            <Button
              small
              kind="plain"
              label="Sign out"
              onPress={() => void signOut(account).catch(showError)}
            />
          }
        />
      }
      intro={
        <>
          <AppText color="secondary">
            Choose how you appear to friends and to the people in your plans.
          </AppText>
          <OfflineBanner detail="Setting up your profile needs a connection." />
        </>
      }
      initial={{ displayName: firstNameOf(google.name), useGooglePicture: google.picture !== null }}
      submitLabel="Continue"
      save={(values) => createProfile.mutateAsync(values)}
    />
  );
}
