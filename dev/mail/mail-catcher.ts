import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code in the subject, if it has one. */
  code: string | undefined;
}

export interface MailCatcher {
  smtpUrl: string;
  port: number;
  /** Oldest first. */
  mails: CaughtMail[];
  stop(): Promise<void>;
}

/** Starts a real SMTP server on loopback that keeps its mail in memory. */
export async function startMailCatcher(
  requestedPort = 0,
  options: SMTPServerOptions = {},
): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = /\b\d{6}\b/.exec(subject)?.[0];
        for (const { address } of session.envelope.rcptTo) {
          mails.push({
            to: address,
            subject,
            text,
            code,
          });
        }
        callback();
      }, callback);
    },
  });
  // A client's reset connection is emitted here, and would end the process.
  smtpServer.on('error', () => {});

  const listener = smtpServer.listen(requestedPort, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    port,
    mails,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
