// Scrolls a list just far enough to show its current row, whenever that changes.
import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';

export function useKeptInView(currentKey?: string) {
  const scroller = useRef<ScrollView>(null);
  const rows = useRef(new Map<unknown, LayoutRectangle>());
  const view = useRef({ top: 0, height: 0 });

  function reveal(row?: LayoutRectangle) {
    const { top, height } = view.current;
    if (!row || height === 0) return;
    const y = Math.min(row.y, Math.max(top, row.y + row.height - height));
    if (y !== top) scroller.current?.scrollTo({ y });
  }
  useEffect(() => reveal(rows.current.get(currentKey)), [currentKey]);

  const track: ScrollViewProps = {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => void (view.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => void (view.current.height = nativeEvent.layout.height),
  };
  const place = (key: unknown) => (event: LayoutChangeEvent) => {
    rows.current.set(key, event.nativeEvent.layout);
    if (key === currentKey) reveal(event.nativeEvent.layout);
  };
  return { scroller, track, place };
}
