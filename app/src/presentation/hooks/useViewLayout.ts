import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

/** Returns a view's layout, which is all zeros until measured, and the view's `onLayout` handler. */
export function useViewLayout(): [
  LayoutRectangle,
  (event: LayoutChangeEvent) => void,
] {
  const [layout, setLayout] = useState({ x: 0, y: 0, width: 0, height: 0 });
  return [layout, event => setLayout(event.nativeEvent.layout)];
}
