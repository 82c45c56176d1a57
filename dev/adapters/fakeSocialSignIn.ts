import type { SocialSignIn } from '../../src/adapters/socialSignIn';

/** The Auth emulator accepts the claims as plain JSON in place of a signed ID token. */
export function createFakeSocialSignIn(accountName = 'demo'): SocialSignIn {
  return {
    providers: ['apple', 'google'],
    async requestToken(provider) {
      const sub = `${provider}-${accountName}`;
      const claims = { sub, email: `${sub}@example.com`, email_verified: true };
      return { idToken: JSON.stringify(claims), rawNonce: 'nonce' };
    },
  };
}
