// Warns that a vehicle or driver is unfit to drive. Shows nothing while they are fit.
import type { Unfit } from '@fleet/core/compliance';
import { Badge, Banner, Column } from '@/components/ui';
import { unfitLook } from '@/constants/compliance';
import { useFitness } from '@/lib/hooks/compliance';

interface Props {
  /** A vehicle or a driver, judged alone. */
  subjectId?: string | null;
  /** A vehicle together with whoever drives it now. */
  vehicleId?: string | null;
  /** A badge in place of the banner with reasons. */
  compact?: boolean;
}

const explain = ({ label, reasons }: Unfit) => `${label} is unfit to drive: ${reasons.join(', ')}`;

export function UnfitFlag({ subjectId, vehicleId, compact }: Props) {
  const { ofSubject, ofVehicle } = useFitness();
  const unfit = [ofSubject.get(subjectId ?? ''), ...(ofVehicle.get(vehicleId ?? '') ?? [])].filter(
    (found) => found !== undefined,
  );
  if (unfit.length === 0) return null;
  if (compact) return <Badge {...unfitLook} label="Unfit" />;
  return (
    <Column gap="sm">
      {unfit.map((one) => (
        <Banner key={one.subjectId} tone="critical" icon={unfitLook.icon} text={explain(one)} />
      ))}
    </Column>
  );
}
