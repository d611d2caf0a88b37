import { createContext, type ReactNode, useContext, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

export const ScrollToOffsetContext = createContext<((offset: number) => void) | null>(null);

/** Scrolls to its content once, such as an error at the end of a long form. A direct child of ScrollScreen. */
export function RevealOnMount({ children }: { children: ReactNode }) {
  const scrollToOffset = useContext(ScrollToOffsetContext);
  const hasScrolledRef = useRef(false);

  function handleLayout(event: LayoutChangeEvent) {
    if (!hasScrolledRef.current) scrollToOffset?.(event.nativeEvent.layout.y);
    hasScrolledRef.current = true;
  }

  return <View onLayout={handleLayout}>{children}</View>;
}
