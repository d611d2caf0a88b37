import type { ReactNode } from 'react';

import { Text } from './Text';

export function SectionLabel({ children }: { children: ReactNode }) {
  return (
    <Text role="heading" variant="label" color="textTertiary">
      {children}
    </Text>
  );
}
