const MAX_PREVIEW_WORD_COUNT = 50;

/** The start of `text` without line breaks, so that a card lays out only that. */
export function toPreviewText(text: string): string {
  return text.split(/\s+/, MAX_PREVIEW_WORD_COUNT).join(' ');
}
