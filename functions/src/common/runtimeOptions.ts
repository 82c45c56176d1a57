/** For a function that decodes streams. The defaults, 256 MiB for 80 requests, are too small. */
export const STREAM_READER_OPTIONS = { memory: '1GiB', concurrency: 16 } as const;

/**
 * For a function that publishes a domain event, and so runs every feature's handler. The timeout is
 * the longest that a trigger allows, and is below the 10 minutes after which Cloud Tasks delivers a
 * running task again.
 */
export const EVENT_PUBLISHER_OPTIONS = { ...STREAM_READER_OPTIONS, timeoutSeconds: 540 } as const;
