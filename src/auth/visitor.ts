import { createContext, use } from 'react';

import type { Account } from '@/api/account';
import type { Profile } from '@domain/profile';

/** How far in the person holding the phone is, which decides the screens they can reach. */
export type Visitor =
  | { stage: 'starting' | 'signed-out' }
  // Signed in, but only the server can say whether there is a profile.
  | { stage: 'connecting' | 'needs-profile'; account: Account }
  | { stage: 'ready'; account: Account; profile: Profile };

export const VisitorContext = createContext<Visitor>({ stage: 'starting' });

export function useProfile(): Profile {
  const visitor = use(VisitorContext);
  if (visitor.stage !== 'ready') throw new Error('This screen belongs behind the profile guard.');
  return visitor.profile;
}
