/** Returns `title` and a bulleted line for each item, or no lines when `items` is empty. */
export function formatBulletList(title: string, items: string[]): string[] {
  return items.length === 0 ? [] : [title, ...items.map((item) => `• ${item}`)];
}

/** Returns a line with a warning sign for each of `notices` that is a text. */
export function formatNoticeLines(notices: (string | false | null | undefined)[]): string[] {
  return notices.filter(Boolean).map((notice) => `⚠️ ${notice}`);
}

/** Joins groups of lines with an empty line between them, and drops the empty groups. */
export function joinParagraphs(paragraphs: string[][]): string {
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
