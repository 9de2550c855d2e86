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
  // nodemailer reads a URL's options from its query, and ignores any other.
  const url = new URL(settings.SMTP_URL);
  url.searchParams.set('connectionTimeout', String(SMTP_CONNECT_TIMEOUT_MS));
  url.searchParams.set('greetingTimeout', String(SMTP_CONNECT_TIMEOUT_MS));
  url.searchParams.set('socketTimeout', String(SMTP_IDLE_TIMEOUT_MS));
  const transport = createTransport(url.href, { from: settings.MAIL_FROM });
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
