import { AppError } from '@tornante/core/api/AppError';
import { APPLE_SIGN_IN_RETURN_URL } from '@tornante/core/appLinks';
import { AuthRequest, exchangeCodeAsync, type AuthSessionResult } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { ProviderToken, SocialProvider, SocialSignIn } from './socialSignIn';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const APPLE_ENDPOINTS = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

export interface SocialSignInConfig {
  google?: { clientId: string; redirectUri: string };
  apple?: { servicesId: string; relayUrl: string };
}

/** The response's parameters, or null if the user cancelled. */
function getResponseParameters(result: AuthSessionResult): Record<string, string> | null {
  if (result.type === 'success') return result.params;
  if (result.type !== 'error' || CANCELLATION_ERRORS.includes(result.params.error)) return null;
  throw new AppError('socialSignInFailed', `Authorization failed: ${result.error?.code}`);
}

async function requestGoogleToken(
  client: NonNullable<SocialSignInConfig['google']>,
): Promise<ProviderToken | null> {
  const request = new AuthRequest({ ...client, scopes: ['openid', 'profile', 'email'] });
  const parameters = getResponseParameters(await request.promptAsync(GOOGLE_ENDPOINTS));
  if (!parameters) return null;
  const { idToken } = await exchangeCodeAsync(
    {
      ...client,
      code: parameters.code,
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    GOOGLE_ENDPOINTS,
  ).catch((error: unknown) => {
    throw new AppError('socialSignInFailed', `The code exchange failed: ${error}`);
  });
  if (!idToken) throw new AppError('socialSignInFailed', 'The token response has no id_token');
  return { idToken };
}

async function requestAppleToken({
  servicesId,
  relayUrl,
}: NonNullable<SocialSignInConfig['apple']>): Promise<ProviderToken | null> {
  const rawNonce = randomUUID();
  const request = new AuthRequest({
    clientId: servicesId,
    redirectUri: relayUrl,
    responseType: 'code id_token',
    scopes: ['email'],
    usePKCE: false,
    extraParams: {
      response_mode: 'form_post',
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    },
  });
  // promptAsync would wait for relayUrl, but the session ends at the app link behind the relay.
  const session = await openAuthSessionAsync(
    await request.makeAuthUrlAsync(APPLE_ENDPOINTS),
    APPLE_SIGN_IN_RETURN_URL,
  );
  if (session.type !== 'success') return null;
  const parameters = getResponseParameters(request.parseReturnUrl(session.url));
  return parameters && { idToken: parameters.id_token, rawNonce };
}

export function createAuthSessionSignIn(config: SocialSignInConfig): SocialSignIn {
  const providers: SocialProvider[] = ['apple', 'google'];
  return {
    providers: providers.filter((provider) => config[provider]),
    requestToken(provider) {
      if (provider === 'google' && config.google) return requestGoogleToken(config.google);
      if (provider === 'apple' && config.apple) return requestAppleToken(config.apple);
      throw new Error(`provider ${provider} is not configured`);
    },
  };
}
