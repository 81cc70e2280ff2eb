/** Shortens `text` to one line of at most `maxLength` code units, without splitting a character. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .replace(/\s+/g, ' ')
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}
