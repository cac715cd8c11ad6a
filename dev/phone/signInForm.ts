import { APP_REDIRECT_URI } from '@waypost/domain/auth';
import { hash, randomUUID } from 'node:crypto';
import type { SignInBrowser } from '@/services/device/signInBrowser';

export interface Login {
  email: string;
  password: string;
}

/** Fills in the real hosted page, as a person in the system browser would. */
export function signInFormFor(login: () => Login): SignInBrowser {
  return {
    async signIn(pageUrl, org) {
      const codeVerifier = randomUUID();
      const query = new URLSearchParams({
        org,
        redirect_uri: APP_REDIRECT_URI,
        state: randomUUID(),
        code_challenge: hash('sha256', codeVerifier, 'base64url'),
        code_challenge_method: 'S256',
      });
      const response = await fetch(`${pageUrl}?${query}`, {
        method: 'POST',
        body: new URLSearchParams({ ...login() }),
        redirect: 'manual',
      });
      const code = new URL(response.headers.get('location') ?? APP_REDIRECT_URI).searchParams.get(
        'code',
      );
      return code ? { code, codeVerifier, redirectUri: APP_REDIRECT_URI } : undefined;
    },
  };
}
