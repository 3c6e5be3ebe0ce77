import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '@/api/account';
import { changeProfile } from '@/api/profile';
import { ProfileForm, type ProfileValues } from '@/auth/profile-form';
import { useProfile } from '@/auth/visitor';
import { TopBar } from '@/components/top-bar';

export function EditProfileScreen(): ReactNode {
  const account = useAccount();
  const profile = useProfile();

  async function save({ displayName, useGooglePicture }: ProfileValues): Promise<void> {
    await changeProfile(account, {
      displayName,
      avatarUrl: useGooglePicture ? account.google.picture : null,
    });
    router.dismissTo('/settings');
  }

  return (
    <ProfileForm
      header={<TopBar title="Edit profile" />}
      initial={{ displayName: profile.displayName, useGooglePicture: profile.avatarUrl !== null }}
      submitLabel="Save"
      save={save}
    />
  );
}
