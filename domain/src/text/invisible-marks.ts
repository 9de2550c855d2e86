/** Removes the direction marks and zero-width spaces that come with copied numbers. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');
}
