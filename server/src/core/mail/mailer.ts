import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

const SMTP_CONNECT_TIMEOUT_MS = 5_000;
const SMTP_IDLE_TIMEOUT_MS = 20_000;
const MAX_SMTP_CONNECTIONS = 4;

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Waits for one of a few pooled connections. */
  sendMail(mail: Mail): Promise<void>;
  /** Rejects when the mail server cannot be reached or refuses the login. */
  verifyConnection(): Promise<void>;
  close(): void;
}

interface SmtpError extends Error {
  responseCode?: number;
}

/** A 5xx reply, which the same mail would get again. */
export function isPermanentRefusal({ responseCode = 0 }: SmtpError): boolean {
  return responseCode >= 500;
}

/** A server that answers 4xx is only busy, and a retry will reach it. */
function ignoreTransientRefusal(error: SmtpError): void {
  if (!error.responseCode || isPermanentRefusal(error)) {
    throw error;
  }
}

/** Without `requireTLS`, a server that offers no STARTTLS gets the password in clear. */
function protectPassword(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (url.password && !LOOPBACK_HOST.test(url.hostname)) {
    url.searchParams.set('requireTLS', 'true');
  }
  return url.href;
}

export function createSmtpMailer(settings: Settings): Mailer {
  const transport = createTransport(
    {
      url: protectPassword(settings.SMTP_URL),
      pool: true,
      maxConnections: MAX_SMTP_CONNECTIONS,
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
      runningVerification ??= transport
        .verify()
        .catch(ignoreTransientRefusal)
        .finally(() => {
          runningVerification = undefined;
        });
      await runningVerification;
    },

    close: () => transport.close(),
  };
}
