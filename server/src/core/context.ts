import { EventEmitter } from 'node:events';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createRateLimits, type RateLimits } from './auth/rate-limits';
import { createTokens, type Tokens } from './auth/tokens';
import {
  createBackgroundTasks,
  type BackgroundTasks,
} from './background-tasks';
import { createPool } from './db/pool';
import { createLogger } from './logger';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import { createDiskMediaStore, type MediaStore } from './media-store';
import type { PushSender } from './push/push-sender';
import { createSecrets, type Secrets } from './secrets';
import type { Settings } from './settings';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** The server's external services. An entry point may hand in its own. */
interface Dependencies {
  db: Pool;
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
  /** `commit` lets this process's change feed skip the wait for its next poll. */
  writeEvents: EventEmitter<{ commit: [] }>;
}

export function createContext(
  settings: Settings,
  dependencies: Partial<Dependencies> = {},
): Context {
  const {
    logger = createLogger(settings.LOG_LEVEL),
    db = createPool(settings, logger),
    mailer = createSmtpMailer(settings),
    mediaStore = createDiskMediaStore(settings.MEDIA_DIR),
    clock = { now: Date.now },
    pushSender,
  } = dependencies;

  return {
    db,
    mailer,
    mediaStore,
    clock,
    logger,
    pushSender,
    settings,
    secrets: createSecrets(settings.SECRET_KEY),
    tokens: createTokens(settings.SECRET_KEY),
    rateLimits: createRateLimits(db),
    backgroundTasks: createBackgroundTasks(logger),
    writeEvents: new EventEmitter(),
  };
}

export async function closeContext(context: Context): Promise<void> {
  await context.backgroundTasks.waitForTasks();
  await context.db.end();
}
