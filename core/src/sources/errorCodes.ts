export type SourcesErrorCode =
  'sourceNotConfigured' | 'sourceUnavailable' | 'sourceAuthorizationExpired' | 'sourceScopeMissing';
