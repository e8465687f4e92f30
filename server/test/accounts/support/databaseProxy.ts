import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between a server and its test database, so that a test can take the database away. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const [host, port] = [url.hostname, Number(url.port || 5432)];
  const sockets = new Set();
  // `dropping` ends a connection at its next message, `silent` swallows it.
  let mode = 'working';

  const proxy = createServer((client) => {
    const database = connect(port, host);
    for (const [from, to] of [
      [client, database],
      [database, client],
    ]) {
      sockets.add(from);
      from.on('data', (bytes) =>
        mode === 'dropping' ? from.destroy() : mode === 'working' && to.write(bytes),
      );
      from.on('close', () => to.destroy()).on('error', () => undefined);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    set: (next) => void (mode = next),
    close() {
      for (const socket of sockets) socket.destroy();
      proxy.close();
    },
  };
}
