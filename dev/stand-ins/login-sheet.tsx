import type { ReactNode } from 'react';
import { create } from 'zustand';

import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { SheetFrame } from '@/components/sheet-frame';
import type { GetGoogleIdToken } from '@/device/google-sign-in';

import { idTokenFor, testLogins } from '../test-logins';

const useRequest = create<{ answer: ((idToken: string | null) => void) | null }>(() => ({
  answer: null,
}));

/** Opens `LoginSheet` where Google's sheet would open. */
export const chooseTestLogin: GetGoogleIdToken = () =>
  new Promise((answer) => useRequest.setState({ answer }));

export function LoginSheet(): ReactNode {
  const { answer } = useRequest();
  if (!answer) return null;

  const finish = (idToken: string | null): void => {
    useRequest.setState({ answer: null });
    answer(idToken);
  };

  return (
    <SheetFrame title="Choose a test login" onClose={() => finish(null)}>
      <AppText color="secondary">These accounts exist only in the emulator.</AppText>
      <Column>
        {Object.values(testLogins).map((login) => (
          <ListRow
            key={login.sub}
            leading={
              <Avatar person={{ userId: login.sub, displayName: login.name, avatarUrl: null }} />
            }
            title={login.name}
            onPress={() => finish(idTokenFor(login))}
          />
        ))}
      </Column>
    </SheetFrame>
  );
}
