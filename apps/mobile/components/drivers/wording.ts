// Event rates and the insight, in the organization's unit.
import { eventTypeLabels, type Scorecard } from '@fleet/core/safety';
import { countOf, formatNumber, type Formats } from '@/lib/format';

/** A mile holds more kilometers, so a rate converts the opposite way to a distance. */
export const formatRate = (per100Km: number, format: Formats) =>
  formatNumber(format.toKm(per100Km), 2);

export function insightLine(insight: NonNullable<Scorecard['insight']>, format: Formats): string {
  const { type, points, events, per100Km, fleetPer100Km } = insight;
  const cost = `${formatNumber(points, 1)} ${points === 1 ? 'point' : 'points'}`;
  const opening = `${eventTypeLabels[type]} costs the most: ${cost} from ${countOf(events, 'event')}.`;
  if (per100Km === null || fleetPer100Km === null) return opening;
  const [own, fleet] = [per100Km, fleetPer100Km].map((rate) => formatRate(rate, format));
  return `${opening} That is ${own} per 100 ${format.unit}, against ${fleet} for the fleet.`;
}
