// A list row's facts at desk width, in columns that line up from row to row.
import type { ReactNode } from 'react';
import { Column, Row, Text } from '@/components/ui';

interface Props {
  texts: (string | null)[];
  /** The last column. */
  badges: ReactNode;
}

export function DeskCells({ texts, badges }: Props) {
  return (
    <Row gap="lg" style={{ flex: 3 }}>
      {texts.map((text, index) => (
        <Column key={index} grow>
          <Text variant="row" color="muted" numberOfLines={2}>
            {text}
          </Text>
        </Column>
      ))}
      <Column grow>{badges}</Column>
    </Row>
  );
}
