import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

const EXECUTABLE_PATH = path.join(__dirname, '../../server/target/debug/sterna-dev');
const CONSOLE_DIRECTORY = path.join(__dirname, '../../dist/console');
const ADDRESS_LINE = /^API listening on (\S+)$/;

export interface ServerProcess {
  url: string;
  stop(): Promise<void>;
}

export function createDataDirectory(): Promise<string> {
  return mkdtemp(path.join(tmpdir(), 'sterna-test-'));
}

/** Starts `sterna-dev` on a free port, and resolves once it listens. */
export async function startServerProcess(
  dataDirectory: string,
  { isSimulatorEnabled = false } = {},
): Promise<ServerProcess> {
  const child = spawn(
    EXECUTABLE_PATH,
    [
      '--port=0',
      `--data-directory=${dataDirectory}`,
      `--console-directory=${CONSOLE_DIRECTORY}`,
      '--no-rate-limit',
      ...(isSimulatorEnabled ? [] : ['--no-simulator']),
    ],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exit = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = line.match(ADDRESS_LINE)?.[1];
      if (address) resolve(address);
    });
    exit.then(
      ([code, signal]) => reject(new Error(`sterna-dev exited with ${code ?? signal}`)),
      reject,
    );
  });

  return {
    url,
    async stop() {
      process.off('exit', kill);
      kill();
      await exit;
    },
  };
}
