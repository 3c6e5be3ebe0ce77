import type { ReactNode } from 'react';

import { useRoom } from '@/theme/look';

import { AppText } from './app-text';
import { Column } from './layout';
import { useAnnouncement } from './use-announcement';

/** The opening of a form or one of its steps. */
export function Question({ text, hint }: { text: string; hint: string }): ReactNode {
  const { short } = useRoom();
  useAnnouncement(text);
  return (
    <Column gap="xs">
      <AppText role="heading" variant={short ? 'title' : 'display'}>
        {text}
      </AppText>
      <AppText variant={short ? 'detail' : 'body'} color="secondary">
        {hint}
      </AppText>
    </Column>
  );
}
