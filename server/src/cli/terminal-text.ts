// Control characters start escape sequences, and bidirectional controls reorder a line.
const UNSAFE_CHARACTER = /(?!\n)[\p{Cc}\p{Bidi_Control}]/gu;

/** Keeps line breaks, and replaces every other character that a terminal acts on. */
export function sanitizeText(text: string): string {
  return text
    .replaceAll('\r\n', '\n')
    .replaceAll('\t', ' ')
    .replace(UNSAFE_CHARACTER, '\uFFFD');
}

/** Lossless. `JSON.stringify` itself escapes only the controls below U+0020. */
export function formatJson(value: unknown): string {
  return JSON.stringify(value, null, 2).replace(
    UNSAFE_CHARACTER,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
