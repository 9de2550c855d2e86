import { InvalidArgumentError } from 'commander';
import { z } from 'zod';

export function parseNumber(text: string): number {
  if (text.trim() === '' || !Number.isFinite(Number(text))) {
    throw new InvalidArgumentError('Expected a number.');
  }
  return Number(text);
}

export function parseBoolean(text: string): boolean {
  const result = z.stringbool().safeParse(text);
  if (!result.success) {
    throw new InvalidArgumentError('Expected yes or no.');
  }
  return result.data;
}

/** Refuses "6:00", which could mean the evening. */
export function parseTimeOfDay(text: string): string {
  if (!z.iso.time({ precision: -1 }).safeParse(text).success) {
    throw new InvalidArgumentError(
      'Expected a 24-hour time, such as 09:30 or 18:00.',
    );
  }
  return text;
}

export function parseList(text: string): string[] {
  return text
    .split(',')
    .map(item => item.trim())
    .filter(Boolean);
}
