// The swipe on a browser's touch screen, without the phone's gesture libraries.
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { inboxSize } from '@/constants/events';
import { swipeFront, SwipeHint, type SwipeProps } from './SwipeHint';

export function SwipeRow({ enabled, onSwipe, children }: SwipeProps) {
  const startX = useRef(0);
  const [pulled, setPulled] = useState(0);
  // The browser keeps vertical drags for scrolling, and cancels the pointer when it takes one.
  return (
    <div
      style={{ position: 'relative', touchAction: 'pan-y pinch-zoom' }}
      onPointerDown={({ clientX }) => (startX.current = clientX)}
      onPointerMove={({ clientX, pointerType }) => {
        if (!enabled || pointerType !== 'touch') return;
        setPulled(Math.min(Math.max(startX.current - clientX - space.lg, 0), inboxSize.swipe));
      }}
      onPointerUp={() => {
        if (pulled > inboxSize.swipe / 2) onSwipe();
        setPulled(0);
      }}
      onPointerCancel={() => setPulled(0)}
    >
      {pulled > 0 && (
        <View style={styles.behind}>
          <SwipeHint />
        </View>
      )}
      <View style={[swipeFront, { transform: [{ translateX: -pulled }] }]}>{children}</View>
    </div>
  );
}

const styles = StyleSheet.create({ behind: { position: 'absolute', top: 0, right: 0, bottom: 0 } });
