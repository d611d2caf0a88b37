import { revealHiddenCharacters } from '../diff/hidden-characters';
import { CodeBlock } from '../ui/CodeBlock';
import { Text } from '../ui/Text';

/** One capturing group, so that `split` puts each option or revealed character at an odd index. */
const ACCENT_PATTERN = /(\s--?[A-Za-z][\w-]*|‹U\+[0-9A-F]+›)/;
/** Past this length, a text node for each option would make the block slow to lay out. */
const MAX_ACCENTED_LENGTH = 5000;

export function CommandBlock({ command, numberOfLines }: { command: string; numberOfLines?: number }) {
  const text = revealHiddenCharacters(command);
  const segments = text.length > MAX_ACCENTED_LENGTH ? [text] : text.split(ACCENT_PATTERN);
  return (
    <CodeBlock numberOfLines={numberOfLines}>
      {segments.map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} variant="code" color="codeAccent">
            {segment}
          </Text>
        ),
      )}
    </CodeBlock>
  );
}
