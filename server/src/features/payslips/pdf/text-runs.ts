import createBidi from 'bidi-js';
import { BASE_FAMILY, hasGlyph, type FontWeight } from './fonts';
import { BRAHMIC_CHARACTER, listFallbackFamilies } from './scripts';

/** Consecutive characters with one font, script and direction. */
interface Run {
  text: string;
  /** The index of its first character in the line. */
  start: number;
  family: string;
  /** Shaping may reorder or split its glyphs, so that they no longer spell `text`. */
  isBrahmic: boolean;
  /** The level of the Unicode bidirectional algorithm: odd for right to left. */
  bidiLevel: number;
}

export interface TextRun extends Run {
  /** The string from which fontkit lays out the run's glyphs in display order. */
  layoutText: string;
}

const bidi = createBidi();

/** A character with its combining marks, which must share its font. */
const CLUSTER = /.[\p{Mark}\p{Join_Control}]*/gsu;
const ARABIC = /\p{Script=Arabic}/u;

function selectFamily(
  cluster: string,
  text: string,
  weight: FontWeight,
): string {
  const canDraw = (family: string) => hasGlyph(family, weight, cluster);
  return canDraw(BASE_FAMILY)
    ? BASE_FAMILY
    : (listFallbackFamilies(cluster, text).find(canDraw) ?? BASE_FAMILY);
}

function listLogicalRuns(
  text: string,
  weight: FontWeight,
  bidiLevels?: Uint8Array,
): Run[] {
  const runs: Run[] = [];
  for (const { 0: cluster, index: start } of text.matchAll(CLUSTER)) {
    const family = selectFamily(cluster, text, weight);
    const isBrahmic = BRAHMIC_CHARACTER.test(cluster);
    const bidiLevel = bidiLevels?.[start] ?? 0;
    const run = runs.at(-1);
    const hasSameScript = run?.family === family && run.isBrahmic === isBrahmic;
    if (run?.bidiLevel === bidiLevel && (hasSameScript || cluster === ' ')) {
      run.text += cluster;
    } else {
      runs.push({ text: cluster, start, family, isBrahmic, bidiLevel });
    }
  }
  return runs;
}

/**
 * fontkit reverses exactly the runs in Arabic script. That is wrong for Arabic
 * digits, and misses the punctuation between Arabic words.
 */
function getLayoutText({ text, bidiLevel }: Run): string {
  const isRightToLeft = bidiLevel % 2 === 1;
  if (isRightToLeft === ARABIC.test(text)) {
    return text;
  }
  return (text.match(CLUSTER) ?? [])
    .map(cluster => bidi.getMirroredCharacter(cluster) ?? cluster)
    .reverse()
    .join('');
}

/**
 * pdfkit has no font fallback and no bidirectional layout, and shapes each word
 * by the rules of its first script. Returns a line's runs from left to right.
 */
export function splitIntoRuns(text: string, weight: FontWeight): TextRun[] {
  if (!ARABIC.test(text)) {
    return listLogicalRuns(text, weight).map(run => ({
      ...run,
      layoutText: run.text,
    }));
  }
  const embedding = bidi.getEmbeddingLevels(text);
  const displayOrder = bidi.getReorderedIndices(text, embedding);
  return listLogicalRuns(text, weight, embedding.levels)
    .map(run => ({ ...run, layoutText: getLayoutText(run) }))
    .sort(
      (left, right) =>
        displayOrder.indexOf(left.start) - displayOrder.indexOf(right.start),
    );
}
