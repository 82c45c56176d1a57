import { useRef, useState } from 'react';

import { reportIfUnexpected } from '../stores/crashReporting';
import { requireOnline } from '../stores/networkStore';
import { showErrorToast, showToast } from './toasts';

export interface ActionOptions {
  successMessage?: string;
  /** By default the action is refused while offline. */
  worksOffline?: boolean;
  /** Replaces the error toast. */
  onError?: (error: unknown) => void;
}

export interface Action<Parameters extends unknown[]> {
  /** Never rejects: resolves with whether the action succeeded. Ignored while one is pending. */
  run: (...parameters: Parameters) => Promise<boolean>;
  isPending: boolean;
}

/** Wraps something that the user triggers with its pending state, toasts and crash report. */
export function useAction<Parameters extends unknown[]>(
  perform: (...parameters: Parameters) => Promise<unknown>,
  { successMessage, worksOffline = false, onError = showErrorToast }: ActionOptions = {},
): Action<Parameters> {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that shows the pending state.
  const isRunning = useRef(false);

  async function runAction(...parameters: Parameters): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    try {
      if (!worksOffline) requireOnline();
      await perform(...parameters);
      if (successMessage) showToast('success', successMessage);
      return true;
    } catch (error) {
      reportIfUnexpected(error);
      onError(error);
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run: runAction, isPending };
}
