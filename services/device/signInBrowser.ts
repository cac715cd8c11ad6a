import { APP_REDIRECT_URI } from '@waypost/domain/auth';
import { AuthRequest } from 'expo-auth-session';

export interface SignInCode {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface SignInBrowser {
  /** Opens the hosted page. Undefined when the user came back without signing in. */
  signIn(pageUrl: string, org: string): Promise<SignInCode | undefined>;
}

export function createSignInBrowser(redirectUri: string): SignInBrowser {
  return {
    async signIn(pageUrl, org) {
      const request = new AuthRequest({ clientId: 'waypost', redirectUri, extraParams: { org } });
      const result = await request.promptAsync(
        { authorizationEndpoint: pageUrl },
        { preferEphemeralSession: true },
      );
      if (result.type !== 'success' || !result.params.code || !request.codeVerifier) {
        return undefined;
      }
      return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
    },
  };
}

export const signInBrowser = createSignInBrowser(APP_REDIRECT_URI);
