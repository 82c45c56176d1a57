import { z } from 'zod';

import { COACH_SECRETS, parseSecret } from '../common/secrets';
import { baseUrlSchema } from '../common/urlSchemas';

/** Leaves `askCoach` time to refund the question before its own timeout. */
const MAX_MODEL_TIMEOUT_SEC = 100;

const environmentSchema = z.object({
  COACH_API_URL: baseUrlSchema,
  COACH_MODEL: z.string().min(1),
  COACH_TIMEOUT_SEC: z.coerce.number().positive().max(MAX_MODEL_TIMEOUT_SEC).default(60),
  COACH_MAX_TOKENS: z.coerce.number().int().positive().default(1024),
});

const secretsSchema = z.object({ apiKey: z.string().optional() });

export type ModelConfig = z.infer<typeof environmentSchema> & z.infer<typeof secretsSchema>;

export function isModelConfigured(): boolean {
  return Boolean(process.env.COACH_API_URL);
}

export function readModelConfig(): ModelConfig {
  return {
    ...environmentSchema.parse(process.env),
    ...secretsSchema.parse(parseSecret(COACH_SECRETS)),
  };
}
