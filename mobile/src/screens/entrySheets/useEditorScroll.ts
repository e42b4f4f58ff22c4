import { clamp } from 'es-toolkit/math';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, useWindowDimensions } from 'react-native';
import { SPACING } from '../../theme/tokens';

const MIN_BOX_HEIGHT = 120;
const MAX_BOX_HEIGHT = 208;

interface EditorScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The height of the editor's box, which fits above the keyboard. */
  boxHeight: number;
  handleViewportLayout: (event: LayoutChangeEvent) => void;
  handleBoxLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps the focused editor in view. Keyboard-aware scroll views follow only a TextInput, not a WebView. */
export function useEditorScroll(isFocused: boolean): EditorScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  const [boxTop, setBoxTop] = useState(0);
  const boxHeight = clamp(viewportHeight - 2 * SPACING.sm, MIN_BOX_HEIGHT, MAX_BOX_HEIGHT * fontScale);
  const hiddenHeight = boxTop + boxHeight + SPACING.sm - viewportHeight;

  useEffect(() => {
    if (isFocused && hiddenHeight > 0) scrollViewRef.current?.scrollTo({ y: hiddenHeight });
  }, [isFocused, hiddenHeight]);

  return {
    scrollViewRef,
    boxHeight,
    handleViewportLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
    handleBoxLayout: (event) => setBoxTop(event.nativeEvent.layout.y),
  };
}
