import { z } from 'zod';
import { SettingsError } from '../server/src/core/settings';
import { LOOPBACK_ADDRESS } from './loopback-server';

const portSchema = z.coerce.number().int().min(1).max(65_535);

const settingsSchema = z.object({
  /** Where the server and the phones' Metro listen; the preview ignores it. */
  HOST: z.string().default(LOOPBACK_ADDRESS),
  PORT: portSchema.default(8080),
  METRO_PORT: portSchema.default(8081),
  PREVIEW_PORT: portSchema.default(8090),
});

export type DevSettings = z.output<typeof settingsSchema>;

export function readDevSettings(): DevSettings {
  const result = settingsSchema.safeParse(process.env);
  if (!result.success) {
    throw new SettingsError(z.prettifyError(result.error));
  }
  return result.data;
}
