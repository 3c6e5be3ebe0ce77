import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

/** Resolves to `null` when the person backs out of Google's sheet. */
export type GetGoogleIdToken = () => Promise<string | null>;

/** The authorization-code flow with PKCE, which needs no client secret. */
export function googleSignIn(clientId: string): GetGoogleIdToken {
  return async () => {
    const redirectUri = `${String(applicationId)}:/oauthredirect`;
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'profile', 'email'],
      prompt: Prompt.SelectAccount,
    });

    const result = await request.promptAsync(discovery);
    if (result.type === 'cancel' || result.type === 'dismiss') return null;
    if (result.type !== 'success' || !result.params.code || !request.codeVerifier) {
      throw new Error('Google did not approve the sign-in.');
    }

    const { idToken } = await exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code: result.params.code,
        extraParams: { code_verifier: request.codeVerifier },
      },
      discovery,
    );
    if (!idToken) throw new Error('Google sent no ID token.');
    return idToken;
  };
}
