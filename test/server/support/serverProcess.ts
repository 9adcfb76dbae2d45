import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from './waitUntil';

export interface ServerProcess {
  /** Everything written so far to stdout and stderr. */
  getOutput(): string;
  waitForUrl(): Promise<string>;
  waitForExitCode(): Promise<number | null>;
  /** Sends `signal` and resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the command of `npm run server` on a free loopback port, with only the given settings. */
export function spawnServer(
  environment: Record<string, string | undefined>,
  entryPoint = 'server/main.ts',
): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    env: {
      PORT: '0',
      REPORTS_PER_HOUR: '1000000000',
      READS_PER_MINUTE: '1000000000',
      ...environment,
    },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(() => child.exitCode);
  const findUrl = () => /Listening on (\S+)\n/.exec(output)?.[1];

  return {
    getOutput: () => output,
    async waitForUrl() {
      await waitUntil(
        'the server listens',
        () => findUrl() !== undefined || child.exitCode !== null,
      );
      return findUrl() ?? Promise.reject(new Error(`The server exited at startup: ${output}`));
    },
    waitForExitCode: () => exitCode,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
