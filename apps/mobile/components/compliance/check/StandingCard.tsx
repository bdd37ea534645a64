// The facts of one check: its status, limits, owner and the rule behind it.
import {
  describeRecurrence,
  recursByUse,
  type CheckLine,
  type ComplianceItem,
  type Exemption,
  type Requirement,
} from '@fleet/core/compliance';
import type { ReactNode } from 'react';
import { Banner, Card, Column, Fact, IconTile, Row, Separator, Text } from '@/components/ui';
import type { StatusLook } from '@/constants';
import { checkLooks, unfitLook } from '@/constants/compliance';
import { formatDay, formatNumber, useFormat } from '@/lib/format';
import { useVehicle } from '@/lib/hooks/vehicles';
import { timingOf } from '../wording';

export function Verdict({ icon, color, label, text }: StatusLook & { text: string }) {
  return (
    <Row gap="lg">
      <IconTile name={icon} color={color} large />
      <Column grow gap="none">
        <Text variant="title">{label}</Text>
        <Text color="muted">{text}</Text>
      </Column>
    </Row>
  );
}

function UsageFacts({ item }: { item: ComplianceItem }) {
  const { dueKm, dueHours, forecastOn, limitPassedOn } = item;
  const format = useFormat();
  const vehicle = useVehicle(item.subjectId).data;
  const hours = (value: number) => `${formatNumber(value)} h`;
  const limit = (at: number, now: number | undefined, show: (value: number) => string) =>
    now === undefined
      ? show(at)
      : `${show(at)} (${show(Math.abs(at - now))} ${now > at ? 'over' : 'to go'})`;
  return (
    <>
      {dueKm !== null && (
        <Fact label="Or at odometer">{limit(dueKm, vehicle?.odometerKm, format.distance)}</Fact>
      )}
      {dueHours !== null && (
        <Fact label="Or at engine hours">{limit(dueHours, vehicle?.engineHours, hours)}</Fact>
      )}
      {!limitPassedOn && (
        <Fact label="Forecast from recent use">
          {forecastOn ? formatDay(forecastOn) : 'No recent use'}
        </Fact>
      )}
    </>
  );
}

interface Props {
  /** Absent once a series has ended, or while its subject is not tracked. */
  check?: CheckLine;
  item?: ComplianceItem;
  rule?: Requirement;
  exemption?: Exemption;
  children: ReactNode;
}

export function StandingCard({ check, item, rule, exemption, children }: Props) {
  const format = useFormat();
  const hasLimit = item && (item.dueKm ?? item.dueHours) !== null;
  return (
    <Card>
      {check ? (
        <Verdict {...checkLooks[check.status]} text={timingOf(check, format.today())} />
      ) : item ? (
        <Verdict {...checkLooks.exempt} label="Not tracked" text="No reminders are sent for this" />
      ) : (
        <Verdict {...checkLooks.done} text="Nothing further due" />
      )}
      {check?.unfit && (
        <Banner
          tone="critical"
          icon={unfitLook.icon}
          text={`${check.subjectLabel} is unfit to drive until this is put right.`}
        />
      )}
      {(item || rule) && <Separator />}
      {exemption && <Fact label="Exempt since">{formatDay(exemption.since)}</Fact>}
      {exemption && <Fact label="Reason">{exemption.reason}</Fact>}
      {item?.failedOn && <Fact label="Failed on">{formatDay(item.failedOn)}</Fact>}
      {item && <Fact label="Due date">{formatDay(item.dueDate)}</Fact>}
      {hasLimit && <UsageFacts item={item} />}
      {item && !hasLimit && rule && recursByUse(rule) && (
        <Fact label="Usage limit">None yet; set one with Edit</Fact>
      )}
      {item && <Fact label="Owner">{item.ownerName ?? 'No owner'}</Fact>}
      {rule && <Fact label="Recurs">{describeRecurrence(rule, format.unit)}</Fact>}
      {rule?.needsDocument && <Fact label="Evidence">Document required</Fact>}
      {rule?.reference && <Fact label="Basis">{rule.reference}</Fact>}
      {children}
    </Card>
  );
}
