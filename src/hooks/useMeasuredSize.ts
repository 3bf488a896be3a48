import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, starting at `estimatedSize`, and its `onLayout` handler. */
export function useMeasuredSize(
  estimatedSize: Size,
): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(estimatedSize);

  function handleLayout({nativeEvent}: LayoutChangeEvent) {
    const {width, height} = nativeEvent.layout;
    // A hidden screen measures zero; it keeps its last size for when it returns.
    if (width > 0 && height > 0) {
      setSize({width, height});
    }
  }

  return [size, handleLayout];
}
