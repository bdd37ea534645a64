// Speed, heading and last-seen time, side by side.
import type { LatestPosition } from '@fleet/core/tracking';
import { Column, Row, Text } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { headingText, momentText } from './wording';

/** A row of small figures, each under its name. */
export function Figures({ figures }: { figures: Record<string, string> }) {
  return (
    <Row wrap align="flex-start" gap="gap">
      {Object.entries(figures).map(([label, value]) => (
        <Column key={label} accessible gap="none" style={{ flexGrow: 1 }}>
          <Text variant="overline" color="muted">
            {label}
          </Text>
          <Text variant="header">{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

export function PositionFacts({ position }: { position: LatestPosition }) {
  const format = useFormat();
  const { state, speedKmh, heading, lastReportAt } = position;
  return (
    <Figures
      figures={{
        [state === 'offline' ? 'Last speed' : 'Speed']: format.speed(speedKmh ?? 0),
        Heading: headingText(heading),
        'Last seen': lastReportAt ? momentText(lastReportAt, format) : '–',
      }}
    />
  );
}
