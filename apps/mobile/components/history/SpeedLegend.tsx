// What the route's colors mean.
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { radius, space } from '@/constants';
import { mapColors, mapSize, speedBands } from '@/constants/map';
import { useFormat } from '@/lib/format';

export function SpeedLegend() {
  const { unit, speedUnit } = useFormat();
  return (
    <Row accessible gap="xxs" style={styles.legend}>
      {speedBands.map((band) => (
        <Row key={band.color} gap="xxs">
          <Text variant="pill">{band[unit]}</Text>
          <View style={[styles.swatch, { backgroundColor: band.color }]} />
        </Row>
      ))}
      <Text variant="pill" color="muted">
        {speedUnit}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.button,
    backgroundColor: mapColors.halo,
    pointerEvents: 'none',
  },
  swatch: { width: space.lg, height: mapSize.route, borderRadius: radius.round },
});
