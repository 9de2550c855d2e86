import {
  createTextSchema,
  dateSchema,
  emailSchema,
} from '@muster/domain/api/fields';
import { z } from 'zod';
import { createI18n } from '../../src/i18n/create-i18n';
import {
  LANGUAGES,
  pickLanguage,
  type Language,
} from '../../src/i18n/languages';
import { RESOURCES } from '../../src/i18n/resources';
import { translateErrorCode } from '../../src/i18n/translate-error';
import { translateIssue } from '../../src/i18n/translate-issue';

/** Returns `[key, text]` for each string below `node`. */
function listEntries(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listEntries(value, `${prefix}${name}.`),
  );
}

/** Leaves out `_many`, which only Spanish has, and only for whole millions. */
function listTexts(language: Language): [string, string][] {
  return listEntries(RESOURCES[language]).filter(
    ([key]) => !key.endsWith('_many'),
  );
}

function listKeys(language: Language): string[] {
  return listTexts(language)
    .map(([key]) => key)
    .sort();
}

function listPluralKeys(language: Language, suffix: string): string[] {
  return listKeys(language)
    .filter(key => key.endsWith(suffix))
    .map(key => key.slice(0, -suffix.length))
    .sort();
}

/** A singular form may spell out its count, so `count` is ignored there. */
function listPlaceholders(language: Language): string[] {
  const placeholders = listTexts(language).flatMap(([key, text]) =>
    Array.from(text.matchAll(/{{\s*(\w+)/g), ([, name]) => `${key}: ${name}`),
  );
  return [...new Set(placeholders)]
    .filter(placeholder => !placeholder.endsWith('_one: count'))
    .sort();
}

describe.each(['hi', 'bn', 'es'] as const)('the %s resources', language => {
  test('have the same keys as English', () => {
    expect(listKeys(language)).toEqual(listKeys('en'));
  });

  test('have the same placeholders as English', () => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
  });
});

test.each(LANGUAGES)('every plural in %s has both forms', language => {
  expect(listPluralKeys(language, '_one')).toEqual(
    listPluralKeys(language, '_other'),
  );
});

test('Spanish writes a month in lower case inside a sentence', () => {
  const capitalized = listTexts('es').filter(([, text]) =>
    text.includes(' {{month}}'),
  );
  expect(capitalized).toEqual([]);
});

test('each error code is translated in one namespace', () => {
  const codes = listKeys('en').flatMap(
    key => /^\w+\.errors\.(.+)$/.exec(key)?.[1] ?? [],
  );
  expect(codes).toEqual([...new Set(codes)]);
});

test.each([
  [['bn-IN', 'en-IN'], 'bn'],
  [['fr-FR', 'es-419'], 'es'],
  [['fr-FR'], 'en'],
])('the language for the tags %j is %s', (languageTags, expected) => {
  expect(pickLanguage(languageTags)).toBe(expected);
});

describe('translateErrorCode', () => {
  const i18n = createI18n('en');

  test('finds the codes of every namespace', () => {
    const errorTexts = Object.values(RESOURCES.en).flatMap(namespace =>
      'errors' in namespace ? Object.entries(namespace.errors) : [],
    );
    const translations = errorTexts.map(([code]) => [
      code,
      translateErrorCode(i18n, code),
    ]);
    expect(translations).toEqual(errorTexts);
  });

  test('falls back to a generic message for an unknown code', () => {
    expect(translateErrorCode(i18n, 'added_by_newer_server')).toBe(
      'Something went wrong. Try again.',
    );
  });
});

test.each<[string, z.ZodType, unknown]>([
  ['This is required.', createTextSchema(5), '   '],
  ['This is required.', dateSchema, ''],
  ['This is required.', z.enum(['in', 'out']), undefined],
  ['Use at most 5 characters.', createTextSchema(5), 'too long'],
  ['Enter a valid e-mail address.', emailSchema, 'name@'],
  ['Enter 1 or more.', z.number().min(1), 0],
  ['Enter 720 or less.', z.number().max(720), 721],
  ['Enter more than 0.', z.number().positive(), 0],
  ['Enter a whole number.', z.number().int(), 1.5],
  ['Add at least 1.', z.array(z.string()).min(1), []],
  ['Check the year.', dateSchema, '0027-01-07'],
])('translateIssue yields "%s" (case %#)', (expected, schema, input) => {
  const i18n = createI18n('en');
  const { error } = schema.safeParse(input, { reportInput: true });
  expect(error?.issues.map(issue => translateIssue(i18n, issue))).toEqual([
    expected,
  ]);
});
