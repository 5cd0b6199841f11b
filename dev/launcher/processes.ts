import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { LOCAL_ENVIRONMENT } from '../settings';

const START_WAIT = 300_000;
const STOP_WAIT = 30_000;
const LINES_KEPT = 60;

const children = new Set<ChildProcess>();
let stopping = false;

interface Launch {
  cwd?: string;
  env?: Record<string, string | undefined>;
}

/** Each child leads its own group, so Ctrl-C reaches it once, from here. A second would cut its clean-up short. */
function launch(
  command: string,
  args: string[],
  output: 'inherit' | 'pipe',
  { cwd, env }: Launch,
): ChildProcess {
  // `exit` stops only the children that exist when it is called.
  if (stopping) throw new Error(`Cannot start ${command} during shutdown`);
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...LOCAL_ENVIRONMENT, ...env },
    stdio: ['ignore', output, output],
    detached: true,
  });
  children.add(child);
  return child.on('exit', () => children.delete(child));
}

async function stop(child: ChildProcess): Promise<void> {
  if (!child.pid) return;
  const exited = once(child, 'exit');
  process.kill(-child.pid, 'SIGINT');
  await Promise.race([exited, sleep(STOP_WAIT)]);
  if (children.has(child)) process.kill(-child.pid, 'SIGKILL');
}

async function exit(code: number, message?: string): Promise<void> {
  if (stopping) return;
  stopping = true;
  if (message) console.error(`\n${message}`);
  await Promise.allSettled([...children].map(stop));
  process.exit(code);
}

/** Runs a command to its end, and throws if it fails. */
export async function run(command: string, args: string[], options: Launch = {}): Promise<void> {
  const [code] = await once(launch(command, args, 'inherit', options), 'exit');
  if (code !== 0) throw new Error(`Failed: ${command} ${args.join(' ')}`);
}

/** Starts a server and prints only the lines that match `notable`. If it dies, everything stops. */
export function serve(command: string, args: string[], notable: RegExp, options: Launch = {}): void {
  const child = launch(command, args, 'pipe', options);
  let lines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    if (!input) continue;
    createInterface({ input }).on('line', (line) => {
      lines = [...lines.slice(-LINES_KEPT), line];
      if (!stopping && notable.test(line)) console.log(`[${command}] ${line}`);
    });
  }
  child.on('exit', () => void exit(1, `${lines.join('\n')}\n${command} stopped by itself.`));
}

export async function waitFor(what: string, isReady: () => Promise<boolean>): Promise<void> {
  const deadline = Date.now() + START_WAIT;
  while (!(await isReady().catch(() => false))) {
    if (Date.now() > deadline) throw new Error(`${what} did not start.`);
    await sleep(500);
  }
}

/** Runs a script's main job, and stops all that it started when the job ends, fails or is interrupted. */
export function main(job: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exit(130, 'Stopping…'));
  process.on('uncaughtException', (error) => void exit(1, error.stack));
  job().then(
    () => exit(0),
    (error: Error) => exit(1, error.message),
  );
}
