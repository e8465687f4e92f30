import { createHash } from 'node:crypto';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const USABLE_FOR_MS = 24 * 3_600_000;

/** Good replies on disk, so that a run that broke off does not ask for them again. */
export class ReplyCache {
  private readonly used = new Set<string>();

  constructor(private readonly directory: string) {}

  private pathOf(key: string): string {
    const path = join(this.directory, createHash('sha256').update(key).digest('hex'));
    this.used.add(path);
    return path;
  }

  async get(key: string): Promise<string | undefined> {
    const path = this.pathOf(key);
    const stats = await stat(path).catch(() => undefined);
    return stats && Date.now() - stats.mtimeMs < USABLE_FOR_MS ? readFile(path, 'utf8') : undefined;
  }

  async put(key: string, reply: string): Promise<void> {
    const path = this.pathOf(key);
    await mkdir(this.directory, { recursive: true });
    await writeFile(`${path}.part`, reply);
    await rename(`${path}.part`, path);
  }

  /** Once a job has ended well, its next run must see the sources afresh. */
  async forgetUsed(): Promise<void> {
    for (const path of this.used) await rm(path, { force: true });
  }
}
