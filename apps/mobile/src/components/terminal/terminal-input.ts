export const BACKSPACE = '\x7f';
export const CONTROL_C = '\x03';
const CONTROL_CODE_MASK = 0x1f;
const ARROW_CODES = { up: 'A', down: 'B', right: 'C', left: 'D' };

export type ArrowDirection = keyof typeof ARROW_CODES;

/** Full-screen programs switch the arrow keys to their application form. */
export function encodeArrowKey(direction: ArrowDirection, isApplicationMode: boolean): string {
  return `\x1b${isApplicationMode ? 'O' : '['}${ARROW_CODES[direction]}`;
}

/** A character that has no control form is returned as it is. */
export function encodeControlKey(character: string): string {
  return /^[@-_a-z ]$/.test(character)
    ? String.fromCharCode(character.charCodeAt(0) & CONTROL_CODE_MASK)
    : character;
}

/** The keystrokes that turn `previousText` into `text`. */
export function encodeTextChange(previousText: string, text: string): string {
  const previousCharacters = [...previousText];
  const characters = [...text];
  const differenceIndex = previousCharacters.findIndex((character, index) => character !== characters[index]);
  const commonLength = differenceIndex === -1 ? previousCharacters.length : differenceIndex;
  return BACKSPACE.repeat(previousCharacters.length - commonLength) + characters.slice(commonLength).join('');
}
