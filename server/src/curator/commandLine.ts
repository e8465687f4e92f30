import { parseArgs } from 'node:util';
import { OperatorError } from '../operatorError';
import type { Job, JobContext } from './frame/job';
import { openSourceFolder, type SourceFolder } from './frame/sourceFolder';
import { JOBS } from './jobs';

const SHARED_OPTIONS = {
  from: { type: 'string' },
  sources: { type: 'string' },
  licence: { type: 'string' },
  author: { type: 'string' },
  'dry-run': { type: 'boolean' },
  fresh: { type: 'boolean' },
  verbose: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

const SHARED_USAGE = {
  '--from DIR': 'Read saved files, and call no service',
  '--sources FILE': "A CSV with each file's licence, where DIR has no sources.csv",
  '--licence TEXT --author TEXT': 'The credit of every file that no such CSV names',
  '--dry-run': 'Report what would change, and change nothing',
  '--fresh': 'Ask again for the replies that a dry or failed run kept',
  '--verbose': 'List every item in the report',
};

export function helpText(): string {
  const table = (usage: Record<string, string>): string[] =>
    Object.entries(usage).map(([call, effect]) => `  ${call.padEnd(34)} ${effect}`);
  return [
    'npm run curate -- [JOB] [OPTIONS]',
    '\nWith no job named, every refreshing job runs; with --from, those that find files there.\n',
    ...JOBS.flatMap((job) => table(job.usage)),
    '',
    ...table(SHARED_USAGE),
  ].join('\n');
}

export interface Command extends Pick<JobContext, 'args' | 'options' | 'folder' | 'isDryRun'> {
  jobs: Job[];
  isVerbose: boolean;
  isFresh: boolean;
}

function chooseJobs(name: string | undefined, folder: SourceFolder | undefined): Job[] {
  if (name !== undefined) {
    const job = JOBS.find((each) => each.name === name);
    if (!job) throw new OperatorError(`There is no job "${name}".\n\n${helpText()}`);
    return [job];
  }
  const jobs = JOBS.filter((job) => job.findsFilesIn && (!folder || job.findsFilesIn(folder)));
  if (jobs.length === 0)
    throw new OperatorError(
      'No job finds a file that it reads in that folder. docs/running/curating.md lists their names.',
    );
  return jobs;
}

function parse(argv: string[]) {
  const own = Object.assign({}, ...JOBS.map((job) => job.options)) as object;
  try {
    return parseArgs({ args: argv, options: { ...own, ...SHARED_OPTIONS }, allowPositionals: true });
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n\n${helpText()}`);
  }
}

/** Undefined if the command asks for help. */
export function readCommand(argv: string[]): Command | undefined {
  const { values, positionals } = parse(argv);
  if (values.help) return undefined;
  const [name, ...args] = positionals;
  const folder = values.from === undefined ? undefined : openSourceFolder(values.from, values);
  const jobs = chooseJobs(name, folder);
  const stray = Object.keys(values).find(
    (option) => !(option in SHARED_OPTIONS) && !jobs.some((job) => job.options?.[option]),
  );
  if (stray)
    throw new OperatorError(`--${stray} is no option of ${jobs.map((job) => job.name).join(' or ')}.`);
  return {
    jobs,
    args,
    options: values,
    folder,
    isDryRun: !!values['dry-run'],
    isVerbose: !!values.verbose,
    isFresh: !!values.fresh,
  };
}
