// Code points of zero: Arabic-Indic, Persian, Devanagari, Bengali, full-width.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

/** Replaces the digits that localised keypads produce with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(
      start => codePoint >= start && codePoint <= start + 9,
    );
    return zero === undefined ? character : String(codePoint - zero);
  });
}
