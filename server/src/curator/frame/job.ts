import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { OverpassClient } from '../clients/overpass';
import type { PoliteHttp } from './politeHttp';
import type { Report } from './report';
import type { SourceFolder } from './sourceFolder';

/** The option that lets a job save what looks like a loss of data. */
export const ACCEPT_LOSSES = 'accept-losses';

export interface JobContext extends ServerContext {
  /** The words after the job's name. */
  args: string[];
  /** The values of the job's own `options`. */
  options: Record<string, string | boolean | undefined>;
  /** For `readSettings`. */
  env: NodeJS.ProcessEnv;
  /** Given with --from. A job then reads it and calls no service. */
  folder: SourceFolder | undefined;
  http: PoliteHttp;
  overpass: OverpassClient;
  isDryRun: boolean;
  report: Report;
  /** One line on what is under way. */
  progress(line: string): void;
  /** One line of the job's own result. */
  print(line: string): void;
  /** One transaction, rolled back in a dry run. Fetch first, then write everything in one of these. */
  write(work: (tx: Database) => Promise<void>): Promise<void>;
}

export interface Job {
  name: string;
  /** Lines for --help: how it is called, and what that does. */
  usage: Record<string, string>;
  options?: Record<string, { type: 'string' | 'boolean' }>;
  /** Only a job that refreshes data has this. Those run when no job is named; with --from, if this is true. */
  findsFilesIn?(folder: SourceFolder): boolean;
  run(context: JobContext): Promise<void>;
}
