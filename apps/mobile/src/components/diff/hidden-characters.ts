/** Control, format, bidirectional and blank characters, other than space, tab and line feed. */
const HIDDEN_CHARACTER_PATTERN = /(?![ \t\n])[\p{Cc}\p{Cf}\p{Z}\p{Default_Ignorable_Code_Point}]/gu;

/** Replaces each character that could disguise a command or a diff with its code point, such as `‹U+202E›`. */
export function revealHiddenCharacters(text: string): string {
  return text.replace(HIDDEN_CHARACTER_PATTERN, (character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return `‹U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}›`;
  });
}

export function hasHiddenCharacters(text: string): boolean {
  return text.search(HIDDEN_CHARACTER_PATTERN) !== -1;
}
