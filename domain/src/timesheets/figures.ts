import { z } from 'zod';
import { sumBy } from '../collections/sum-by';

/** Days are multiples of 1/16, so their sums and differences are exact. */
export const figuresSchema = z.object({
  paid_days: z.number(),
  unpaid_days: z.number(),
  worked_minutes: z.number(),
  overtime_minutes: z.number(),
  days_off_worked: z.number(),
  /** The part of `worked_minutes` that falls on week-offs and holidays. */
  day_off_minutes: z.number(),
});

export type Figures = z.infer<typeof figuresSchema>;

export const FIGURE_NAMES = figuresSchema.keyof().options;

function buildFigures(getValue: (name: keyof Figures) => number): Figures {
  return Object.fromEntries(
    FIGURE_NAMES.map(name => [name, getValue(name)]),
  ) as Figures;
}

export function sumFigures(items: Figures[]): Figures {
  return buildFigures(name => sumBy(items, item => item[name]));
}

export function subtractFigures(left: Figures, right: Figures): Figures {
  return buildFigures(name => left[name] - right[name]);
}

export function hasAnyFigure(figures: Figures): boolean {
  return FIGURE_NAMES.some(name => figures[name] !== 0);
}
