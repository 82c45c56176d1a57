// The Firestore emulator has two faults that the service does not: it can miss a write that commits
// while a listener attaches, and it can corrupt a gRPC stream. A failed attempt is still printed.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
