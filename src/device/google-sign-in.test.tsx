// Runs the installed expo-auth-session itself, with the browser and Google's server stood in for.
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { googleSignIn } from './google-sign-in';

jest.mock('expo-application', () => ({ applicationId: 'app.yeswhere' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const getIdToken = googleSignIn('client-id');
const askedOfGoogle = () => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;

function googleRedirectsWith(answer) {
  openAuthSessionAsync.mockImplementation(async (_address, redirect) => ({
    type: 'success',
    url: `${redirect}?${answer}&state=${askedOfGoogle().get('state')}`,
  }));
}

function tokenEndpointAnswers(body) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json(body));
}

beforeEach(() => {
  googleRedirectsWith('code=one-time');
  tokenEndpointAnswers({ access_token: 'access', id_token: 'identity' });
});

test('an approved sign-in gives the ID token', async () => {
  expect(await getIdToken()).toBe('identity');
});

test('Google is sent back to the application id, with one slash', async () => {
  await getIdToken();

  expect(askedOfGoogle().get('redirect_uri')).toBe('app.yeswhere:/oauthredirect');
});

test("the exchange proves itself with the request's verifier", async () => {
  await getIdToken();

  const verifier = new URLSearchParams(fetch.mock.lastCall[1].body).get('code_verifier');
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(
    askedOfGoogle().get('code_challenge'),
  );
});

test.each(['cancel', 'dismiss'])('a %s gives no token', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await getIdToken()).toBeNull();
});

test('a refusal by Google is an error', async () => {
  googleRedirectsWith('error=access_denied');

  await expect(getIdToken()).rejects.toThrow('did not approve');
});

test('a failed exchange is an error', async () => {
  tokenEndpointAnswers({ error: 'invalid_grant' });

  await expect(getIdToken()).rejects.toMatchObject({ code: 'invalid_grant' });
});
