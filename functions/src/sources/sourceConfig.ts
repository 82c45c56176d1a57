import { SOURCE_PROVIDERS, type SourceProvider } from '@tornante/core/history/activity';
import type { ConfiguredSource } from '@tornante/core/sources/sourceCallables';
import { z } from 'zod';

import { parseSecret, SOURCE_SECRETS } from '../common/secrets';
import { baseUrlSchema, httpUrlSchema } from '../common/urlSchemas';

const VARIABLE_PREFIXES: Record<SourceProvider, string> = {
  activitySourceA: 'ACTIVITY_SOURCE_A',
  activitySourceB: 'ACTIVITY_SOURCE_B',
};

const secretsSchema = z.record(z.string(), z.object({ clientSecret: z.string().optional() }));

const sourceConfigSchema = z.object({
  displayName: z.string().trim().min(1),
  oauthUrl: baseUrlSchema,
  apiUrl: baseUrlSchema,
  callbackUrl: httpUrlSchema,
  clientId: z.string().min(1),
  clientSecret: z.string().min(1),
  downloadOrigins: z.array(httpUrlSchema.transform((url) => new URL(url).origin)),
});
export type SourceConfig = z.infer<typeof sourceConfigSchema>;

/** Null if the source has no display name. Any other missing or invalid setting is an error. */
export function readSourceConfig(provider: SourceProvider): SourceConfig | null {
  const readVariable = (name: string) => process.env[`${VARIABLE_PREFIXES[provider]}_${name}`];
  if (!readVariable('DISPLAY_NAME')) return null;

  const result = sourceConfigSchema.safeParse({
    displayName: readVariable('DISPLAY_NAME'),
    oauthUrl: readVariable('OAUTH_URL'),
    apiUrl: readVariable('API_URL'),
    callbackUrl: process.env.SOURCE_CALLBACK_URL,
    clientId: readVariable('CLIENT_ID'),
    clientSecret: secretsSchema.parse(parseSecret(SOURCE_SECRETS))[provider]?.clientSecret,
    downloadOrigins: readVariable('DOWNLOAD_ORIGINS')?.match(/[^\s,]+/g) ?? [],
  });
  if (!result.success) {
    throw new Error(
      `The configuration of ${provider} is invalid: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

export function listConfiguredSources(): ConfiguredSource[] {
  return SOURCE_PROVIDERS.flatMap((provider) => {
    const config = readSourceConfig(provider);
    return config ? [{ provider, displayName: config.displayName }] : [];
  });
}
