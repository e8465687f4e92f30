import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { readCommand } from '../../../src/curator/commandLine';
import { runJobs } from '../../../src/curator/runJobs';

/** A folder that holds `files`, given as `{name: content}`; an object is written as JSON. */
export function folderWith(files = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'curator-'));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    writeFileSync(join(folder, name), isRaw ? content : JSON.stringify(content));
  }
  return { path: folder, remove: () => rmSync(folder, { recursive: true, force: true }) };
}

/**
 * A service on loopback. `answer({method, url, headers, params})` gives `{status, headers, body}`, where an
 * object goes as JSON; `params` holds the query and the form. `requests` keeps every call.
 */
export async function startMockService(answer) {
  const requests = [];
  const server = createServer(async (incoming, outgoing) => {
    const url = new URL(incoming.url, `http://${incoming.headers.host}`);
    const params = Object.fromEntries([...url.searchParams, ...new URLSearchParams(await text(incoming))]);
    const request = { method: incoming.method, url, headers: incoming.headers, params };
    requests.push(request);
    const { status = 200, headers, body = '' } = await answer(request);
    const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
    outgoing.writeHead(status, headers).end(isRaw ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

/** The settings that send every source to a path on one mock service. */
export const sourcesAt = (url) => ({
  OVERPASS_URL: `${url}/overpass`,
  RUIAN_URL: `${url}/ruian`,
  NPU_URL: `${url}/npu`,
  WIKIPEDIA_URL: `${url}/wikipedia/{language}`,
  COMMONS_URL: `${url}/commons`,
});

/**
 * Runs the curator in this process, without pauses. A source that `env` does not name is a mock that
 * answers 404. Gives what was printed, the items under each heading, and the failures.
 */
export async function curate(db, argv, env = {}, now = () => new Date()) {
  const absent = await startMockService(() => ({ status: 404 }));
  const scratch = folderWith();
  const printed = [];
  const progress = [];
  try {
    const reports = await runJobs(readCommand(argv), {
      db,
      now,
      env: {
        ...sourcesAt(absent.url),
        DATA_DIR: scratch.path,
        CURATOR_CONTACT: 'tests@example.org',
        CURATOR_PAUSE_MS: '0',
        CURATOR_RETRY_MS: '1',
        ...env,
      },
      print: (line) => printed.push(line),
      progress: (line) => progress.push(line),
    });
    return {
      output: printed.join('\n'),
      progress,
      lists: Object.fromEntries(reports.flatMap((report) => [...report.lists])),
      failures: reports.flatMap((report) => report.failures),
    };
  } finally {
    scratch.remove();
    await absent.close();
  }
}
