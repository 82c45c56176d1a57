import { openAuthSessionAsync } from 'expo-web-browser';

export interface SourceAuthorization {
  /** Shows a consent page. Resolves with the URL that it returned to, or null if cancelled. */
  authorize(authorizationUrl: string, returnUrl: string): Promise<string | null>;
}

export const browserSourceAuthorization: SourceAuthorization = {
  async authorize(authorizationUrl, returnUrl) {
    const result = await openAuthSessionAsync(authorizationUrl, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};
