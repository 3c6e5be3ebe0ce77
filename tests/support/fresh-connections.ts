// Jest can be busy for longer than the emulators keep an idle connection, and would then send a
// request down one that they have closed.
const nodeFetch = fetch;

globalThis.fetch = (url, request = {}) =>
  nodeFetch(url, { ...request, headers: { ...request.headers, connection: 'close' } });
