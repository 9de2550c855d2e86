import type { i18n as I18n } from 'i18next';
import type { z } from 'zod';
import { translateErrorCode } from './translate-error';

function isBlank(input: unknown): boolean {
  return input === undefined || input === null || input === '';
}

function translateTooSmall({ t }: I18n, issue: z.core.$ZodIssueTooSmall) {
  const count = Number(issue.minimum);
  switch (issue.origin) {
    case 'string':
      return t('validation.tooShort', { count });
    case 'array':
      return t('validation.tooFew', { limit: count });
    default:
      return issue.inclusive
        ? t('validation.atLeast', { limit: count })
        : t('validation.greaterThan', { limit: count });
  }
}

function translateTooBig({ t }: I18n, issue: z.core.$ZodIssueTooBig) {
  const count = Number(issue.maximum);
  switch (issue.origin) {
    case 'string':
      return t('validation.tooLong', { count });
    case 'array':
      return t('validation.tooMany', { limit: count });
    default:
      return issue.inclusive
        ? t('validation.atMost', { limit: count })
        : t('validation.lessThan', { limit: count });
  }
}

/** `.int()` also checks JavaScript's own range, which is no limit to tell a user. */
export function isSafeIntegerIssue(issue: z.core.$ZodIssue): boolean {
  return 'origin' in issue && issue.origin === 'int';
}

/** `issue` must come from a parse with `reportInput: true`. */
export function translateIssue(i18n: I18n, issue: z.core.$ZodIssue): string {
  const fallback = i18n.t('validation.invalid');
  if (issue.code === 'custom') {
    return translateErrorCode(i18n, issue.params?.code, fallback);
  }
  if (isBlank(issue.input)) {
    return i18n.t('validation.required');
  }
  if (isSafeIntegerIssue(issue)) {
    return fallback;
  }
  switch (issue.code) {
    case 'too_small':
      return translateTooSmall(i18n, issue);
    case 'too_big':
      return translateTooBig(i18n, issue);
    case 'invalid_format':
      return issue.format === 'email' ? i18n.t('validation.email') : fallback;
    case 'invalid_type':
      return issue.expected === 'int' ? i18n.t('validation.integer') : fallback;
    default:
      return fallback;
  }
}
