import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Section } from './Section';

test('announces an error to the screen reader', () => {
  render(<Section error="Enter a number." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a number.');
});
