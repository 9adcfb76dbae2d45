import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runSql } from './database';
import { waitUntil } from './waitUntil';

function readCommandOutput(command: string, ...commandArguments: string[]): string {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

function getProgramPath(name: string): string {
  return path.join(readCommandOutput('pg_config', '--bindir'), name);
}

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
function getProcessOwner(): { uid: number; gid: number } {
  const user = process.getuid?.() === 0 ? ['nobody'] : [];
  return {
    uid: Number(readCommandOutput('id', '-u', ...user)),
    gid: Number(readCommandOutput('id', '-g', ...user)),
  };
}

/** A temporary PostgreSQL cluster that may be killed. It listens only on a socket of its own. */
export class PrivateCluster {
  readonly url: string;
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'bracken-pg-'));
  private readonly spawnOptions = { ...getProcessOwner(), cwd: this.directory };
  private readonly settings: string[];
  private postmaster?: ChildProcess;

  /** `settings` are `name=value` pairs of postgresql.conf. */
  constructor(settings: string[] = []) {
    this.settings = [
      'listen_addresses=',
      'port=5432',
      `unix_socket_directories=${this.directory}`,
      ...settings,
    ];
    this.url = `postgres://bracken@${encodeURIComponent(this.directory)}:5432/postgres`;
    chownSync(this.directory, this.spawnOptions.uid, this.spawnOptions.gid);
    execFileSync(
      getProgramPath('initdb'),
      [
        '--pgdata=data',
        '--username=bracken',
        '--auth=trust',
        '--no-locale',
        '--encoding=UTF8',
        '--no-sync',
      ],
      { ...this.spawnOptions, stdio: 'pipe' },
    );
  }

  async start(): Promise<void> {
    const commandArguments = ['-D', 'data', ...this.settings.flatMap((setting) => ['-c', setting])];
    await waitUntil('the private PostgreSQL cluster accepts connections', () => {
      // After a kill, the postmaster exits at once while an old backend still holds shared memory.
      if (!this.isRunning()) {
        this.postmaster = spawn(getProgramPath('postgres'), commandArguments, {
          ...this.spawnOptions,
          stdio: 'ignore',
        });
      }
      return runSql(this.url, 'SELECT 1').then(
        () => true,
        () => false,
      );
    });
  }

  /** Sends SIGKILL to this cluster's backends and to its postmaster. */
  async kill(): Promise<void> {
    const backends = await runSql<{ pid: number }>(
      this.url,
      `SELECT pid FROM pg_stat_activity
       WHERE pid <> pg_backend_pid() AND backend_type <> 'autovacuum worker'`,
    );
    // A suspended postmaster cannot shut the other backends down when the first one dies.
    this.postmaster?.kill('SIGSTOP');
    try {
      backends.forEach(({ pid }) => process.kill(pid, 'SIGKILL'));
    } finally {
      await this.stop('SIGKILL');
    }
  }

  async remove(): Promise<void> {
    await this.stop('SIGQUIT');
    rmSync(this.directory, { recursive: true });
  }

  private isRunning(): boolean {
    return this.postmaster?.exitCode === null && this.postmaster.signalCode === null;
  }

  private async stop(signal: NodeJS.Signals): Promise<void> {
    if (this.postmaster && this.isRunning()) {
      this.postmaster.kill(signal);
      await once(this.postmaster, 'exit');
    }
  }
}
