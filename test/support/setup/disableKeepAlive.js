// The emulators close an idle socket after 5 s. A test that keeps the event loop busy for longer
// would send its next request on that closed socket.
const nodeFetch = globalThis.fetch;

globalThis.fetch = (resource, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return nodeFetch(resource, { ...options, headers });
};
