// How a new assignment makes room among the others.
import { randomUUID } from 'node:crypto';

export interface Stint {
  id: string;
  driverId: string;
  vehicleId: string;
  from: string;
  to: string | null;
}

type Pair = Pick<Stint, 'driverId' | 'vehicleId'>;
type Period = Pick<Stint, 'from' | 'to'>;

export const isSamePair = (a: Pair, b: Pair) =>
  a.driverId === b.driverId && a.vehicleId === b.vehicleId;

const compete = (a: Stint, b: Stint) =>
  (a.driverId === b.driverId || a.vehicleId === b.vehicleId) &&
  (!a.to || a.to > b.from) &&
  (!b.to || b.to > a.from);

/** The parts of `stint` that lie outside `taken`, which overlaps it. The first keeps its id. */
export function outside(stint: Stint, taken: Period): Stint[] {
  const before = stint.from < taken.from ? [{ ...stint, to: taken.from }] : [];
  if (!taken.to || (stint.to && stint.to <= taken.to)) return before;
  return [...before, { ...stint, id: before.length > 0 ? randomUUID() : stint.id, from: taken.to }];
}

/** With no end given, it runs until the next assignment begins, so later history is kept. */
export function fitIn(others: Stint[], wanted: Stint): Stint[] {
  const [nextStart = null] = others
    .filter(
      (other) => other.from > wanted.from && compete(other, wanted) && !isSamePair(other, wanted),
    )
    .map((other) => other.from)
    .sort();
  const stint = { ...wanted, to: wanted.to ?? nextStart };
  return [
    ...others.flatMap((other) => (compete(other, stint) ? outside(other, stint) : other)),
    stint,
  ];
}
