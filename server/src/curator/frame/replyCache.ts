import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const A_DAY_MS = 24 * 3_600_000;

async function ageMs(path: string): Promise<number> {
  const stats = await stat(path).catch(() => undefined);
  return stats ? Math.max(0, Date.now() - stats.mtimeMs) : Infinity;
}

/** Good replies on disk, so that a run that broke off does not ask for them again. */
export class ReplyCache {
  private readonly used = new Set<string>();

  constructor(
    private readonly directory: string,
    private readonly usableForMs = A_DAY_MS,
  ) {}

  private pathOf(key: string): string {
    const path = join(this.directory, createHash('sha256').update(key).digest('hex'));
    this.used.add(path);
    return path;
  }

  async get(key: string): Promise<string | undefined> {
    const path = this.pathOf(key);
    return (await ageMs(path)) < this.usableForMs ? readFile(path, 'utf8') : undefined;
  }

  async put(key: string, reply: string): Promise<void> {
    const path = this.pathOf(key);
    await mkdir(this.directory, { recursive: true });
    await writeFile(`${path}.part`, reply);
    await rename(`${path}.part`, path);
  }

  /** Once a job has ended well, its next run must see the sources afresh. */
  async forgetUsed(): Promise<void> {
    for (const name of await readdir(this.directory).catch(() => [])) {
      const path = join(this.directory, name);
      if (this.used.has(path) || (await ageMs(path)) >= A_DAY_MS) await rm(path, { force: true });
    }
  }
}
