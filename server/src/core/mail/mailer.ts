import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

const SMTP_CONNECT_TIMEOUT_MS = 5_000;
const SMTP_IDLE_TIMEOUT_MS = 20_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
  /** Rejects when the mail server cannot be reached or refuses the login. */
  verifyConnection(): Promise<void>;
}

export function createSmtpMailer(settings: Settings): Mailer {
  const transport = createTransport(
    {
      url: settings.SMTP_URL,
      connectionTimeout: SMTP_CONNECT_TIMEOUT_MS,
      greetingTimeout: SMTP_CONNECT_TIMEOUT_MS,
      socketTimeout: SMTP_IDLE_TIMEOUT_MS,
    },
    { from: settings.MAIL_FROM },
  );
  let runningVerification: Promise<unknown> | undefined;

  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },

    // Concurrent callers share one connection, since they are unauthenticated.
    async verifyConnection() {
      runningVerification ??= transport.verify().finally(() => {
        runningVerification = undefined;
      });
      await runningVerification;
    },
  };
}
