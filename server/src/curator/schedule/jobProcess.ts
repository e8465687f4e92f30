import { fork } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import type { ScheduledJob } from './timetable';

/** The `curate` command: beside this folder in the sources, and beside the server in a bundle. */
const CURATE = new URL(import.meta.url.endsWith('.ts') ? '../main.ts' : 'curate.js', import.meta.url);

const LONGEST_ERROR = 2000;

/** A run is `cut` when it is stopped from outside, which is no fault of its own. */
export type RunResult = { state: 'succeeded' | 'cut' } | { state: 'failed'; error: string };

export type RunJob = (job: ScheduledJob, signal: AbortSignal) => Promise<RunResult>;

function errorIn(report: string, progress: string): string {
  const failures = report.match(/(?<=^ {2}Error: ).*/gm)?.join('\n');
  return (failures ?? progress.replace(/^\[\w+\] .*\n/gm, '')).trim().slice(0, LONGEST_ERROR);
}

/** Each job gets a process of its own, so that its work and its memory spare the requests. */
export function inOwnProcess(databaseUrl: string): RunJob {
  return async ({ name, options = [] }, signal) => {
    if (signal.aborted) return { state: 'cut' };
    const child = fork(CURATE, [name, ...options], {
      env: { ...process.env, DATABASE_URL: databaseUrl },
      silent: true,
    });
    signal.addEventListener('abort', () => child.kill());
    const [report, progress] = await Promise.all([
      text(child.stdout!),
      text(child.stderr!),
      once(child, 'exit'),
    ]);
    const { exitCode, signalCode } = child;
    if (exitCode === 0) return { state: 'succeeded' };
    if (signalCode === 'SIGTERM' || signalCode === 'SIGINT') return { state: 'cut' };
    return { state: 'failed', error: errorIn(report, progress) || `It ended with ${signalCode ?? exitCode}` };
  };
}
