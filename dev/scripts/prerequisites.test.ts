import { once } from 'node:events';
import { createServer } from 'node:net';

import { busyPorts, missingTools } from './prerequisites';

async function listen() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { server, port: server.address().port };
}

test('each tool that is not on the path is named', () => {
  expect(missingTools({ PATH: __dirname })).toEqual([
    expect.stringContaining('`firebase`'),
    expect.stringContaining('`java`'),
  ]);
});

test('a busy port is named with what needs it', async () => {
  const { server, port } = await listen();

  const lines = await busyPorts({ Expo: port });
  server.close();

  expect(lines).toEqual([expect.stringContaining(`Port ${port} is in use, and Expo needs it.`)]);
});

test('a free port is not reported', async () => {
  const { server, port } = await listen();
  await once(server.close(), 'close');

  expect(await busyPorts({ Expo: port })).toEqual([]);
});
