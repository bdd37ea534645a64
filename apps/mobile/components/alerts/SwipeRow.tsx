// A row that acts when it is swiped to the left.
import { useRef } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { haptics } from '@/lib/haptics';
import { swipeFront, SwipeHint, type SwipeProps } from './SwipeHint';

export function SwipeRow({ enabled, onSwipe, children }: SwipeProps) {
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      enabled={enabled}
      overshootRight={false}
      childrenContainerStyle={swipeFront}
      renderRightActions={() => <SwipeHint />}
      onSwipeableOpen={() => {
        haptics.shift();
        row.current?.close();
        onSwipe();
      }}
    >
      {children}
    </Swipeable>
  );
}
