import { z } from 'zod';
import type { Violation } from '../api/errors';

const percentageSchema = z.number().int().min(1).max(100);

/** They apply to every open period; a closed period keeps its own. */
export const payRulesSchema = z.object({
  pay_period_start_day: z.number().int().min(1).max(28),
  /** The share of the expected minutes from which a day is paid in full. */
  full_day_pct: percentageSchema,
  half_day_pct: percentageSchema,
  overtime_after_min: z.number().int().min(0).max(1440),
});

export type PayRules = z.infer<typeof payRulesSchema>;

export const DEFAULT_PAY_RULES: PayRules = {
  pay_period_start_day: 1,
  full_day_pct: 75,
  half_day_pct: 25,
  overtime_after_min: 30,
};

export function checkPayRules(rules: PayRules): Violation | null {
  return rules.half_day_pct > rules.full_day_pct
    ? {
        code: 'half_day_above_full_day',
        message: `half_day_pct (${rules.half_day_pct}) must not exceed full_day_pct (${rules.full_day_pct}).`,
        field: 'half_day_pct',
      }
    : null;
}
