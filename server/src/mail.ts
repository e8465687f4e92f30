import { createTransport } from 'nodemailer';
import { Refusal } from './http/errors';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** The one link in it. */
  link?: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

/** Mails plain text to whoever looks after the content. Rejects if the relay does not take it. */
export type MailCurator = (mail: Pick<Mail, 'subject' | 'text'>) => Promise<void>;

declare module 'fastify' {
  interface FastifyInstance {
    mailCurator: MailCurator;
  }
}

/** The app waits 10 s for the whole call. */
const TIMEOUT_MS = 8000;

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

export function smtpMailer(url: string, from: string): SendMail {
  const transport = createTransport({
    url,
    // A link signs its reader in, so it leaves this machine encrypted or not at all.
    requireTLS: !LOOPBACK.includes(new URL(url).hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async ({ to, subject, text, html }) => {
    try {
      await transport.sendMail({
        from,
        to,
        subject,
        text,
        html,
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    } catch (error) {
      const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
      const isNoMailbox = command === 'RCPT TO' && [550, 551, 553].includes(responseCode);
      throw isNoMailbox ? new Refusal(422, 'mail_refused', 'The address does not accept mail') : error;
    }
  };
}
