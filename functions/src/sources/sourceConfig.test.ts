import { listConfiguredSources, readSourceConfig } from './sourceConfig';

const SOURCE_B_ENVIRONMENT = {
  SOURCE_CALLBACK_URL: 'https://app.example/sourceCallback',
  SOURCE_SECRETS: '{"activitySourceB":{"clientSecret":"secret"}}',
  ACTIVITY_SOURCE_B_DISPLAY_NAME: 'Example',
  ACTIVITY_SOURCE_B_OAUTH_URL: 'https://source.example/oauth',
  ACTIVITY_SOURCE_B_API_URL: 'https://source.example/v1/',
  ACTIVITY_SOURCE_B_CLIENT_ID: 'client',
  ACTIVITY_SOURCE_B_DOWNLOAD_ORIGINS: 'https://cdn.example/, https://FILES.example',
};

function setEnvironment(variables: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
}

afterEach(() => jest.restoreAllMocks());

test('lists only the sources that have a display name', () => {
  setEnvironment(SOURCE_B_ENVIRONMENT);
  expect(listConfiguredSources()).toEqual([
    { provider: 'activitySourceB', displayName: 'Example' },
  ]);
});

test('normalizes addresses as people type them', () => {
  setEnvironment(SOURCE_B_ENVIRONMENT);
  expect(readSourceConfig('activitySourceB')).toMatchObject({
    apiUrl: 'https://source.example/v1',
    downloadOrigins: ['https://cdn.example', 'https://files.example'],
  });
});

test('names the missing setting of a partly configured source', () => {
  setEnvironment({ ...SOURCE_B_ENVIRONMENT, SOURCE_SECRETS: '{}' });
  expect(() => readSourceConfig('activitySourceB')).toThrow(/clientSecret/);
});
