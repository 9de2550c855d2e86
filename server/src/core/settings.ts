import { z } from 'zod';

const MIN_SECRET_KEY_LENGTH = 32;

const originListSchema = z
  .string()
  .transform(text => text.split(',').map(origin => origin.trim()))
  .pipe(
    z.array(
      z
        .url({
          protocol: /^https?$/,
          error: 'must be a comma-separated list of http(s) origins',
        })
        .transform(url => new URL(url).origin),
    ),
  );

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an e-mail address'),
  SECRET_KEY: z
    .string()
    .min(
      MIN_SECRET_KEY_LENGTH,
      `must have ${MIN_SECRET_KEY_LENGTH} characters or more`,
    ),
  MEDIA_DIR: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number({ error: 'must be an integer from 0 to 65535' })
    .int()
    .min(0)
    .max(65535)
    .default(8080),
  ALLOWED_ORIGINS: originListSchema.default([]),
  DATABASE_POOL_SIZE: z.coerce
    .number({ error: 'must be an integer of 2 or more' })
    .int()
    .min(2)
    .default(16),
  /** For location points and selfies. Unset, they are kept indefinitely. */
  RETENTION_DAYS: z.coerce
    .number({ error: 'must be an integer from 1 to 36500' })
    .int()
    .min(1)
    .max(36_500)
    .optional(),
  DATABASE_TIMEOUT_SECONDS: z.coerce
    .number({ error: 'must be an integer from 0 (no timeout) to 3600' })
    .int()
    .min(0)
    .max(3600)
    .default(30),
  LOG_LEVEL: z
    .enum(
      ['info', 'warn', 'error', 'silent'],
      'must be info, warn, error or silent',
    )
    .default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

/** A configuration fault; the message tells the operator what to correct. */
export class SettingsError extends Error {}

/** Throws a `SettingsError` that names every missing or invalid variable. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = settingsSchema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return `${name} ${name in variables ? issue.message : 'is not set'}`;
  });
  throw new SettingsError(
    ['Invalid settings:', ...new Set(problems)].join('\n  '),
  );
}
