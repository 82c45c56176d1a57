import { reportCrash } from './crashReporting';

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

/** Reports what nothing caught, then lets React Native handle it as before. Needs Hermes. */
export function reportUncaughtErrors(): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void reportCrash(error, 'globalHandler', isFatal).then(() => defaultHandler(error, isFatal));
  });

  (
    globalThis as unknown as { HermesInternal: HermesRuntime }
  ).HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => void reportCrash(reason, 'unhandledRejection'),
  });
}
