import { getDeployedEngine, readDeployedBounds } from './deployedEngine';

jest.mock('firebase-functions/logger');

beforeAll(() => {
  jest.replaceProperty(process, 'env', { ...process.env, ROUTING_TILE_DIRECTORY: 'missing-tiles' });
});

afterAll(() => jest.restoreAllMocks());

test.each([getDeployedEngine, readDeployedBounds])(
  '%p reports routingUnavailable without tiles',
  async (load) => {
    await expect(load()).rejects.toMatchObject({ code: 'routingUnavailable' });
  },
);
