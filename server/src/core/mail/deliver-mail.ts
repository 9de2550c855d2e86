import pRetry from 'p-retry';
import type { Context } from '../context';
import { isPermanentRefusal, type Mail } from './mailer';

const RETRY_DELAYS = { minTimeout: 500, maxTimeout: 10_000, randomize: true };

/**
 * Sends `mail`, and again after each temporary failure while `isStillValid`.
 * Once the server is stopping, the next failure is the last.
 */
export function deliverMail(
  { mailer, logger, stopSignal }: Context,
  mail: Mail,
  isStillValid: () => Promise<boolean>,
): Promise<void> {
  return pRetry(
    async attempt => {
      if (attempt === 1 || (await isStillValid())) {
        await mailer.sendMail(mail);
      }
    },
    {
      ...RETRY_DELAYS,
      retries: Infinity,
      onFailedAttempt: ({ error }) =>
        logger.warn({ err: error }, 'mail not sent'),
      shouldRetry: ({ error }) =>
        !isPermanentRefusal(error) && !stopSignal.aborted,
    },
  );
}
