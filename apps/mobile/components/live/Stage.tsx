// The black stage: one picture, two side by side, or a large one with two small ones.
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size } from '@/constants';
import { pictureShape } from '@/constants/cameras';

type Place = [left: number, top: number, width: number, height: number];

/** Places on a grid whose cells have the shape of a video. */
interface Arrangement {
  columns: number;
  rows: number;
  places: Place[];
}

function arrange(count: number, isWide: boolean): Arrangement {
  if (count < 2) return { columns: 1, rows: 1, places: [[0, 0, 1, 1]] };
  const [across, down] = isWide ? [1, 0] : [0, 1];
  const large = count === 2 ? 1 : 2;
  const small = (at: number): Place => [
    across * large + down * at,
    down * large + across * at,
    1,
    1,
  ];
  return {
    columns: large + across,
    rows: large + down,
    places: [[0, 0, large, large], small(0), small(1)],
  };
}

interface Props {
  /** The room that it may take. Without it, it takes the whole width. */
  room?: { width: number; height: number };
  isWide: boolean;
  /** One keyed child per picture. They stay mounted when their places change. */
  children: ReactNode;
}

const percent = (share: number) => `${100 * share}%` as const;

export function Stage({ room, isWide, children }: Props) {
  const { columns, rows, places } = arrange(Children.count(children), isWide);
  const aspectRatio = (pictureShape.video * columns) / rows;
  const width = room ? Math.min(room.width, room.height * aspectRatio) : '100%';
  return (
    <View style={[styles.stage, { width, aspectRatio }]}>
      {Children.map(children, (picture, index) => {
        const [left, top, across, down] = places[index] ?? [0, 0, 1, 1];
        const place = {
          left: percent(left / columns),
          top: percent(top / rows),
          width: percent(across / columns),
          height: percent(down / rows),
        };
        return (
          <View style={[styles.picture, place, places.length > 1 && styles.parted]}>{picture}</View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center', backgroundColor: colors.stage },
  picture: { position: 'absolute', overflow: 'hidden' },
  parted: { borderWidth: size.hairline, borderColor: colors.screen },
});
