import type { LocalAddresses, PortName } from '../backend/localAddresses';

/** Calls a JSON endpoint of a stand-in. Uses no Node API, so the dev app can call it too. */
export async function requestStandIn<Result>(
  { host, ports }: LocalAddresses,
  portName: PortName,
  method: string,
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(`http://${host}:${ports[portName]}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} answered with status ${response.status}`);
  return (await response.json()) as Result;
}
