import { z } from 'zod';

export const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** Without a trailing slash, so that a path can be appended. */
export const baseUrlSchema = httpUrlSchema.transform((url) => url.replace(/\/+$/, ''));
