import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
const UNREACHABLE_RATE_LIMIT = '1000000000';

export interface ServerProcess {
  baseUrl: string;
  /** Returns everything written to standard output and standard error so far. */
  getOutput: () => string;
  /** Sends SIGTERM and resolves to the exit code. */
  stop: () => Promise<number | null>;
}

interface ServerProcessOptions {
  entryPoint?: string;
  environment?: NodeJS.ProcessEnv;
}

/** Starts the API in its own process on an ephemeral loopback port. The caller must stop it. */
export async function startServerProcess(
  databaseUrl: string,
  {entryPoint = 'server/src/server.ts', environment}: ServerProcessOptions = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    cwd: REPOSITORY_ROOT,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
      ...environment,
    },
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);

  let output = '';
  const baseUrl = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (chunk: string) => {
        output += chunk;
        const address = /listening at (http:\/\/[\d.:]+)"/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    exitCode.then(code => reject(new Error(`Server exited with code ${code}: ${output}`)), reject);
  });

  return {
    baseUrl,
    getOutput: () => output,
    stop: () => {
      if (!child.killed) child.kill('SIGTERM');
      return exitCode;
    },
  };
}
