export type SocialProvider = 'google' | 'apple';

export interface ProviderToken {
  idToken: string;
  /** The nonce whose SHA-256 hash is in `idToken`. */
  rawNonce?: string;
}

export interface SocialSignIn {
  /** The providers that this build is configured for. */
  providers: SocialProvider[];
  /** Null if the user cancels. */
  requestToken(provider: SocialProvider): Promise<ProviderToken | null>;
}
