// Pulsing shapes that stand where content is about to appear.
import { useEffect, useState } from 'react';
import { Animated, Platform, type DimensionValue } from 'react-native';
import { colors, motionMs, opacity, radius, size, space } from '@/constants';
import { Column, Row } from './Stacks';

export function Skeleton({
  width = '100%',
  height = space.lg,
}: {
  width?: DimensionValue;
  height?: DimensionValue;
}) {
  const [pulse] = useState(() => new Animated.Value(opacity.pulseLow));
  useEffect(() => {
    const fade = (toValue: number) =>
      Animated.timing(pulse, {
        toValue,
        duration: motionMs.pulse,
        useNativeDriver: Platform.OS !== 'web',
      });
    const loop = Animated.loop(
      Animated.sequence([fade(opacity.pulseHigh), fade(opacity.pulseLow)]),
    );
    loop.start();
    return () => loop.stop();
  }, [pulse]);
  return (
    <Animated.View
      style={{
        width,
        height,
        opacity: pulse,
        borderRadius: radius.button,
        backgroundColor: colors.pressed,
      }}
    />
  );
}

export function SkeletonRows({ rows = 4 }: { rows?: number }) {
  return (
    <Column role="progressbar" aria-label="Loading" gap="lg" style={{ padding: space.lg }}>
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} gap="gap">
          <Skeleton width={size.tile} height={size.tile} />
          <Column grow gap="xs">
            <Skeleton width="45%" />
            <Skeleton width="70%" height={space.gap} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}
