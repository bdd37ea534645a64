// The round buttons at a map's lower right. A desk also gets zoom buttons.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, FloatingButton } from '@/components/ui';
import { space } from '@/constants';
import { useIsDesk } from '@/lib/layout';
import type { CameraMove } from './surface/scene';

interface Props {
  onMove: (move: CameraMove) => void;
  /** How much of the map's foot is covered. */
  bottom?: number;
  children?: ReactNode;
}

export function MapButtons({ onMove, bottom = 0, children }: Props) {
  return (
    <Column gap="md" style={[styles.stack, { bottom: bottom + space.xl }]}>
      {children}
      {useIsDesk() && (
        <>
          <FloatingButton icon="add" label="Zoom in" onPress={() => onMove({ zoomBy: 1 })} />
          <FloatingButton icon="remove" label="Zoom out" onPress={() => onMove({ zoomBy: -1 })} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', right: space.gap, pointerEvents: 'box-none' },
});
