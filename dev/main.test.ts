import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';

import {expect, onTestFinished, test} from 'vitest';

async function reservePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return {port, releasePort: async () => void (await once(server.close(), 'close'))};
}

function runDevCommand(variables: Record<string, string>) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env: {...process.env, NODE_NO_WARNINGS: '1', PORT: '0', ...variables},
    encoding: 'utf8',
    timeout: 50_000,
  });
}

test('a port in use is reported in one line that names its variable', async () => {
  const {port, releasePort} = await reservePort();
  onTestFinished(releasePort);

  expect(runDevCommand({PREVIEW_PORT: String(port)})).toMatchObject({
    status: 1,
    stderr: `error: Port ${port} is in use or reserved. Set PREVIEW_PORT to another port.\n`,
  });
});

test('a stopped PostgreSQL is reported in one line', async () => {
  const {port, releasePort} = await reservePort();
  await releasePort();

  expect(
    runDevCommand({
      PREVIEW_PORT: String(port),
      DATABASE_URL: `postgres://127.0.0.1:${port}/naranhi`,
    }),
  ).toMatchObject({status: 1, stderr: expect.stringMatching(/^error: PostgreSQL .*Start it.*\n$/)});
});
