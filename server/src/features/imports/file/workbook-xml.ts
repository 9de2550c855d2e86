const CHARACTER_REFERENCE = /&#(x[\da-f]{5}|\d{5,6});/gi;
const SHARED_FORMULA_REFERENCE = /<(?:\w+:)?f [^<>]*(?:\/>|><\/(?:\w+:)?f>)/g;

/** `code` is decimal, or hexadecimal after an "x". */
function toCodeUnitReferences(code: string): string {
  return String.fromCodePoint(Number(`0${code}`))
    .split('')
    .map(codeUnit => `&#${codeUnit.charCodeAt(0)};`)
    .join('');
}

/** Rewrites the two constructs that SheetJS would misread without an error. */
export function patchXml(xml: string): string {
  return (
    xml
      // SheetJS truncates a character reference to 16 bits.
      .replace(CHARACTER_REFERENCE, (_match, code) =>
        toCodeUnitReferences(code),
      )
      // SheetJS drops a formula whose text is on an earlier page, and a cell that
      // also lacks a result would then look blank.
      .replace(SHARED_FORMULA_REFERENCE, '<f>shared</f>')
  );
}
