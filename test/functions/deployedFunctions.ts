import type { CallableContract } from '@tornante/core/api/callableContract';
import type { z } from 'zod';

import * as exportedFunctions from '../../functions/src';

type TriggerKind = 'callableTrigger' | 'eventTrigger' | 'taskQueueTrigger';

const functionsByName = exportedFunctions as unknown as Record<
  string,
  { __endpoint: object; run(event: object): unknown }
>;

/** Sorted. */
export function listFunctionNames(...kinds: TriggerKind[]): string[] {
  return Object.keys(functionsByName)
    .filter((name) => kinds.some((kind) => kind in functionsByName[name].__endpoint))
    .sort();
}

/** Runs a deployed function in this process. `event` holds only the fields that it reads. */
export async function runFunction(name: string, event: object = {}): Promise<unknown> {
  return functionsByName[name].run(event);
}

export function runCallable<Schema extends z.ZodType, Response>(
  { uid }: { uid: string },
  contract: CallableContract<Schema, Response>,
  data: z.input<Schema>,
): Promise<Response> {
  return runFunction(contract.name, { auth: { uid }, data }) as Promise<Response>;
}
