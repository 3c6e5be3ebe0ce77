// The phone's link to the emulators. The other people in a test share `fetch` and stay connected.
const realFetch = globalThis.fetch;

const stalled = [];

afterEach(() => {
  stalled.splice(0).forEach((fail) => fail(new TypeError('Network request failed')));
  globalThis.fetch = realFetch;
});

function carriesTokenOf(login, request) {
  const claims = /eyJ[\w-]+\.([\w-]+)/.exec(JSON.stringify([request?.headers, request?.body]))?.[1];
  return claims !== undefined && Buffer.from(claims, 'base64url').toString().includes(login.sub);
}

/** Set `mode` to 'up', 'down', 'stalled' or 'losing-replies'. */
export function networkOf(login) {
  const network = { mode: 'up' };
  globalThis.fetch = async (url, request) => {
    const { mode } = network;
    if (mode === 'up' || !carriesTokenOf(login, request)) return realFetch(url, request);
    if (mode === 'stalled') return new Promise((_, reject) => stalled.push(reject));
    if (mode === 'losing-replies') await realFetch(url, request);
    throw new TypeError('Network request failed');
  };
  return network;
}
