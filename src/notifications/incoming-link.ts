import { codeInLink } from '@domain/codes';

import { openWhenInside } from './destinations';

/** What the router should open for a link. `null` keeps the current screen. */
export function routeIncomingLink({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  const planCode = codeInLink('plan', path);
  const friendCode = codeInLink('friend', path);
  if (planCode) openWhenInside({ screen: 'join', code: planCode });
  if (friendCode) openWhenInside({ screen: 'friends', code: friendCode });

  // On Android the router also hears Google's redirect, which the sign-in flow is waiting for.
  const handledElsewhere = planCode ?? friendCode ?? path.includes('oauthredirect');
  if (!handledElsewhere) return path;
  return initial ? '/' : null;
}
