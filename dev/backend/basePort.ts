import { DEFAULT_BASE_PORT } from './localAddresses';

const TEST_PORT_OFFSET = 20;

export function getDevelopmentBasePort(): number {
  return Number(process.env.TORNANTE_BASE_PORT ?? DEFAULT_BASE_PORT);
}

/** Tests, screenshots and benchmarks use their own ports, so they can run beside `npm run dev`. */
export function getTestBasePort(): number {
  return getDevelopmentBasePort() + TEST_PORT_OFFSET;
}
