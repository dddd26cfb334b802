import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const EXECUTABLE_PATH = path.join(__dirname, '../../server/target/debug/sterna-dev');
const CONSOLE_DIRECTORY = path.join(__dirname, '../../dist/console');
const HEALTH_POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  url: string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts `sterna-dev` on a free port with an empty temporary data directory. */
export async function startServerProcess(flags: string[]): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'sterna-test-'));
  const child = spawn(
    EXECUTABLE_PATH,
    [
      '--port',
      `${port}`,
      '--data-directory',
      dataDirectory,
      '--console-directory',
      CONSOLE_DIRECTORY,
      ...flags,
    ],
    { stdio: ['ignore', 'ignore', 'pipe'] },
  );
  let errorOutput = '';
  child.stderr.on('data', (chunk) => {
    errorOutput += chunk;
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);

  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(
        `sterna-dev exited with ${child.exitCode ?? child.signalCode}:\n${errorOutput}`,
      );
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    url,
    async stop() {
      process.off('exit', kill);
      kill();
      await exit;
      await rm(dataDirectory, { recursive: true });
    },
  };
}
