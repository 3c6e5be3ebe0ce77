/** The claims of a made-up Google account, which the Auth emulator accepts unsigned. */
export type TestLogin = { sub: string; name: string; picture?: string };

export const testLogins = {
  maya: { sub: 'maya', name: 'Maya Okafor' },
  theo: { sub: 'theo', name: 'Theo Lindqvist' },
  jun: { sub: 'jun', name: 'Jun Watanabe' },
  priya: { sub: 'priya', name: 'Priya Raman' },
  /** The seed gives Noor no profile, to show a first run. */
  noor: { sub: 'noor', name: 'Noor Haddad' },
} satisfies Record<string, TestLogin>;

export function idTokenFor(login: TestLogin): string {
  return JSON.stringify({ ...login, email: `${login.sub}@example.test`, email_verified: true });
}
