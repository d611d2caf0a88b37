/** Matches code first, so that brackets inside it are skipped. Captures a link's title and label. */
const CODE_OR_LINK_PATTERN = /```[^]*?```|`[^`\n]*`|\[\[([^[\]|\n]+)(?:\|([^[\]\n]*))?\]\]/g;

/** Titles that differ only in case, spacing or Unicode form name the same note. */
export function getTitleKey(title: string): string {
  return title.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the title key of each `[[Title]]` or `[[Title|label]]` outside code. */
export function parseLinkTitleKeys(body: string): string[] {
  const titles = Array.from(body.matchAll(CODE_OR_LINK_PATTERN)).flatMap((match) => match[1] ?? []);
  return [...new Set(titles.map(getTitleKey))];
}

export function replaceNoteLinks(
  body: string,
  formatLink: (titleKey: string, label: string) => string,
): string {
  return body.replace(CODE_OR_LINK_PATTERN, (text, title?: string, label?: string) =>
    title === undefined ? text : formatLink(getTitleKey(title), label || title),
  );
}
