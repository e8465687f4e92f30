import { randomUUID } from 'node:crypto';
import { access, appendFile, constants, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { type Deletion, DELETION_KINDS } from '../../db/schema/deletions';
import { OperatorError } from '../../operatorError';

// The log is a folder of files with one deletion on each line. A file is named after its day and its one writer, so
// instances can share the folder.
const WRITER = randomUUID();
const FILE_NAME = /^(\d{4}-\d\d-\d\d)-.*\.jsonl$/;

const lineSchema = z.object({
  id: z.guid(),
  kind: z.enum(DELETION_KINDS),
  userId: z.guid(),
  records: z.array(z.unknown()),
  deletedAt: z.coerce.date(),
});

const dayOf = (time: Date): string => time.toISOString().slice(0, 10);

export async function prepareLog(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch (error) {
    const { message } = error as Error;
    throw new OperatorError(
      `The deletion log cannot be written (${message}). Set DATA_DIR to a folder that lasts.`,
    );
  }
}

export async function appendToLog(directory: string, added: readonly Deletion[], now: Date): Promise<void> {
  // The line break comes first, so that a write that was cut short spoils no later line.
  const lines = added.map((deletion) => `\n${JSON.stringify(lineSchema.parse(deletion))}`);
  await appendFile(join(directory, `${dayOf(now)}-${WRITER}.jsonl`), lines.join(''), { flush: true });
}

async function filesByDay(directory: string): Promise<Map<string, string[]>> {
  const byDay = new Map<string, string[]>();
  for (const name of (await readdir(directory)).sort()) {
    const day = FILE_NAME.exec(name)?.[1];
    if (day) byDay.set(day, [...(byDay.get(day) ?? []), join(directory, name)]);
  }
  return byDay;
}

/** Gives a day's deletions at a time, oldest day first. */
export async function* readLog(
  directory: string,
  onDamage: (file: string, line: number) => void,
): AsyncGenerator<Deletion[]> {
  for (const files of (await filesByDay(directory)).values()) {
    const ofDay: Deletion[] = [];
    for (const file of files) {
      (await readFile(file, 'utf8')).split('\n').forEach((line, index) => {
        try {
          if (line.trim()) ofDay.push(lineSchema.parse(JSON.parse(line.trim())));
        } catch {
          onDamage(file, index + 1);
        }
      });
    }
    yield ofDay;
  }
}

export async function dropLogBefore(directory: string, time: Date): Promise<void> {
  for (const [day, files] of await filesByDay(directory)) {
    if (day < dayOf(time)) await Promise.all(files.map((file) => rm(file, { force: true })));
  }
}
