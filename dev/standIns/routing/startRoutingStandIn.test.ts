import { startRoutingStandIn } from './startRoutingStandIn';

jest.mock('@valhallajs/valhallajs', () => {
  throw new Error('Unsupported platform and architecture: win32/x64');
});

test('starts without tiles, and says why, on a platform without the binary', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  const { environment } = await startRoutingStandIn();

  expect(environment).toEqual({});
  expect(warn).toHaveBeenCalledWith(expect.stringMatching(/without the route planner.*win32\/x64/));
});
