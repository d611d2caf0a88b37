import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { EnrichedMarkdownText } from 'react-native-enriched-markdown';

import { Markdown } from './Markdown';

function pressLink(url, onNoteLinkPress) {
  const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(undefined);
  render(<Markdown markdown={`[link](${url})`} onNoteLinkPress={onNoteLinkPress} />);
  fireEvent(screen.UNSAFE_getByType(EnrichedMarkdownText), 'linkPress', { url });
  return openUrl;
}

test.each(['https://example.com', 'HTTP://example.com'])('opens %s', (url) => {
  expect(pressLink(url)).toHaveBeenCalledWith(url);
});

test.each(['pennant://pair?code=c0de', 'tel:5550100', 'file:///notes.txt', 'javascript:void(0)'])(
  'ignores %s',
  (url) => {
    expect(pressLink(url)).not.toHaveBeenCalled();
  },
);

test('passes the target of a note link to onNoteLinkPress', () => {
  const onNoteLinkPress = jest.fn();

  pressLink('note:rounding', onNoteLinkPress);

  expect(onNoteLinkPress).toHaveBeenCalledWith('rounding');
});
