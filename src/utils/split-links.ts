import { LinkifyIt, type Match } from 'linkify-it';

const linkify = new LinkifyIt({ fuzzyLink: true });

interface TextPart {
  text: string;
  url?: string;
}

/** "Thanks.In" has the shape of a host name, so a bare one needs "www." or a path. */
function isWebAddress({ url, raw }: Match): boolean {
  return /^https?:/i.test(url) && /^www\.|\//i.test(raw);
}

/** Splits `text` at its web addresses. The parts add up to `text`. */
export function splitLinks(text: string): TextPart[] {
  // The library would take the Hindi and Bengali full stop for part of a path.
  const matches = linkify.match(text.replaceAll('।', ' ')) ?? [];
  const parts: TextPart[] = [];
  let startIndex = 0;
  for (const { index, lastIndex, raw, url } of matches.filter(isWebAddress)) {
    parts.push({ text: text.slice(startIndex, index) }, { text: raw, url });
    startIndex = lastIndex;
  }
  return [...parts, { text: text.slice(startIndex) }];
}
