import { EventEmitter, setMaxListeners } from 'node:events';
import { toLocalDate } from '@muster/domain/time/zone';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Actor } from './auth/actors';
import { createRateLimits, type RateLimits } from './auth/rate-limits';
import { createTokens, type Tokens } from './auth/tokens';
import {
  createBackgroundTasks,
  type BackgroundTasks,
} from './background-tasks';
import { createPool, getPoolSizes } from './db/pool';
import { createBusyError } from './errors';
import { createLogger } from './logger';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import { createDiskMediaStore, type MediaStore } from './media-store';
import type { PushSender } from './push/push-sender';
import { createSecrets, type Secrets } from './secrets';
import type { Settings } from './settings';
import { createWorkQueues, type WorkQueues } from './work-queues';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** The server's external services. An entry point may hand in its own. */
interface Dependencies {
  db: Pool;
  /** Reserved for the punch path, whose routes get it as their `db`. */
  punchDb: Pool;
  mailer: Mailer;
  mediaStore: MediaStore;
  clock: Clock;
  logger: Logger;
  pushSender?: PushSender;
}

export interface Context extends Dependencies {
  settings: Settings;
  secrets: Secrets;
  tokens: Tokens;
  rateLimits: RateLimits;
  backgroundTasks: BackgroundTasks;
  queues: WorkQueues;
  limitLockRetries: LimitFunction;
  /** Once it is aborted, no write commits, and work that waits answers 503. */
  stopSignal: AbortSignal;
  abortWork(): void;
  /** `commit` lets this process's change feed skip the wait for its next poll. */
  writeEvents: EventEmitter<{ commit: [] }>;
}

/** The company's current date. */
export function getToday({ clock }: { clock: Clock }, actor: Actor): string {
  return toLocalDate(clock.now(), actor.timeZone);
}

export function createContext(
  settings: Settings,
  dependencies: Partial<Dependencies> = {},
): Context {
  const poolSizes = getPoolSizes(settings);
  const {
    logger = createLogger(settings.LOG_LEVEL),
    // Without a job thread, jobs run on this pool.
    db = createPool(settings, logger, {
      max: poolSizes.general.max + poolSizes.jobs.max,
    }),
    punchDb = createPool(settings, logger, poolSizes.punch),
    mailer = createSmtpMailer(settings),
    mediaStore = createDiskMediaStore(settings.MEDIA_DIR),
    clock = { now: Date.now },
    pushSender,
  } = dependencies;
  const stopController = new AbortController();
  setMaxListeners(Infinity, stopController.signal);

  return {
    db,
    punchDb,
    mailer,
    mediaStore,
    clock,
    logger,
    pushSender,
    settings,
    secrets: createSecrets(settings.SECRET_KEY),
    tokens: createTokens(settings.SECRET_KEY),
    rateLimits: createRateLimits(db, punchDb),
    backgroundTasks: createBackgroundTasks(logger),
    queues: createWorkQueues(stopController.signal),
    limitLockRetries: pLimit(1),
    stopSignal: stopController.signal,
    abortWork: () =>
      stopController.abort(
        createBusyError(
          'The server is stopping, and saved nothing. Retry shortly.',
        ),
      ),
    writeEvents: new EventEmitter(),
  };
}

export async function closeContext(context: Context): Promise<void> {
  context.abortWork();
  await context.backgroundTasks.waitForTasks();
  context.mailer.close();
  const pools = new Set([context.db, context.punchDb]);
  await Promise.all([...pools].map(pool => pool.end()));
}
