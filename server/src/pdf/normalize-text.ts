/** Turns line breaks, and the characters that XML cannot hold, into spaces. */
export function normalizeText(text: string): string {
  return text.normalize().replace(/[\s\p{Control}\p{Noncharacter_Code_Point}]+/gu, ' ');
}
