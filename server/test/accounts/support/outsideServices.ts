import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { startMockProvider } from './mockProvider';

export const PUBLIC_URL = 'https://castles.example';

const unquote = (raw) =>
  decodeURIComponent(
    raw
      .replaceAll('=\r\n', '')
      .replaceAll('%', '%25')
      .replace(/=([\dA-F]{2})/g, '%$1'),
  );

async function startMailServer() {
  const mailbox = { mail: [], isDown: false };
  const refusal = (responseCode) => Object.assign(new Error('No'), { responseCode });
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(mailbox.isDown ? refusal(421) : undefined),
    onRcptTo: ({ address }, _session, done) => done(address.startsWith('nobody@') ? refusal(550) : undefined),
    async onData(stream, { envelope }, done) {
      const message = unquote(await text(stream));
      const path = message.match(new RegExp(`${PUBLIC_URL}(/[\\w/-]+\\?code=([\\w-]+))`));
      mailbox.mail.push({
        to: envelope.rcptTo.map(({ address }) => address),
        message,
        path: path?.[1],
        code: path?.[2],
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return { mailbox, url: `smtp://127.0.0.1:${smtp.server.address().port}`, close: () => smtp.close() };
}

/** Mail and identity on loopback, with the settings that point production's own code at them. */
export async function startOutsideServices() {
  const [smtp, provider] = await Promise.all([startMailServer(), startMockProvider()]);
  const dataDir = await mkdtemp(join(tmpdir(), 'castles-'));
  return {
    provider,
    mailbox: smtp.mailbox,
    settings: {
      ...provider.settings,
      PUBLIC_URL,
      DATA_DIR: dataDir,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Castles <hello@castles.example>',
    },
    close: () => Promise.all([smtp.close(), provider.close(), rm(dataDir, { recursive: true })]),
  };
}
