import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { render, screen } from '@testing-library/react-native';

import '../../locales/i18n';
import { Sheet } from './Sheet';

function renderOpenSheet(props = {}) {
  render(<Sheet isOpen title="Rename" onClose={jest.fn()} {...props} />);
  return screen.UNSAFE_getByType(TrueSheet).instance;
}

test('dismisses the native sheet when it unmounts while open', () => {
  const nativeSheet = renderOpenSheet();

  screen.unmount();

  expect(nativeSheet.dismiss).toHaveBeenCalledTimes(1);
});

test("consumes Android's back press while it is not dismissible", () => {
  const nativeSheet = renderOpenSheet({ isDismissible: false });

  expect(nativeSheet.props.onBackPress()).toBe(true);
});
