import { AppError } from '@tornante/core/api/AppError';
import type { SourceProvider } from '@tornante/core/history/activity';

import { readSourceConfig } from '../sourceConfig';
import { createSourceAClient } from './sourceAClient';
import { createSourceBClient } from './sourceBClient';
import type { SourceClient } from './sourceClient';

const CLIENT_FACTORIES = {
  activitySourceA: createSourceAClient,
  activitySourceB: createSourceBClient,
};

export function createSourceClient(provider: SourceProvider): SourceClient {
  const config = readSourceConfig(provider);
  if (!config) throw new AppError('sourceNotConfigured', `provider ${provider} is not configured`);
  return CLIENT_FACTORIES[provider](config);
}
