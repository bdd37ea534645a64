// The severity rule, the state machine and the score formula.
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { severities } from '../common';
import { eventTypes } from '../devices';
import { allowedActions, costliestBehavior, eventStates, safetyScore, severityOf } from '.';

describe('severity', () => {
  it('is critical for collisions, pedestrians and fatigue, and warning for the rest', () => {
    const critical = eventTypes.filter((type) => severityOf(type) === 'critical');
    expect(critical).toEqual(['forward_collision', 'pedestrian', 'fatigue']);
    expect(eventTypes.filter((type) => severityOf(type) === 'warning')).toHaveLength(5);
  });

  it('follows a rule, but a critical type never goes below warning', () => {
    const under = (type: 'fatigue' | 'harsh_brake') =>
      severities.map((minSeverity) => severityOf(type, { minSeverity }));
    expect(under('fatigue')).toEqual(['critical', 'warning', 'warning']);
    expect(under('harsh_brake')).toEqual(['critical', 'warning', 'info']);
  });
});

describe('workflow', () => {
  it('offers exactly the next steps of each state', () => {
    expect(eventStates.map((state) => [state, allowedActions(state, 'admin')])).toEqual([
      ['open', ['ack', 'falsePositive']],
      ['acknowledged', ['assign', 'falsePositive']],
      ['assigned', ['close']],
      ['closed', ['reopen']],
      ['false_positive', ['reopen']],
    ]);
  });

  it('lets only an admin reopen', () => {
    expect(allowedActions('closed', 'manager')).toEqual([]);
    expect(allowedActions('false_positive', 'safety')).toEqual([]);
  });
});

describe('score', () => {
  it.each([
    [5, 200, 97.5],
    [0, 0, 100],
    [5, 12, 95],
    [7, 300, 97.7],
    [500, 100, 0],
  ])('of weight %d over %d km is %d', (weight, km, score) => {
    expect(safetyScore(weight, km)).toBe(score);
  });

  it('stays within 0 to 100, falls with events and rises with distance', () => {
    fc.assert(
      fc.property(fc.nat(5000), fc.nat(50_000), (weight, km) => {
        const score = safetyScore(weight, km);
        expect(score).toBeGreaterThanOrEqual(0);
        expect(score).toBeLessThanOrEqual(100);
        expect(safetyScore(weight + 2, km)).toBeLessThanOrEqual(score);
        expect(safetyScore(weight, km + 10)).toBeGreaterThanOrEqual(score);
      }),
      { seed: 1 },
    );
  });

  it('names the behavior that costs most points, not the most frequent', () => {
    const braking = { type: 'harsh_brake', events: 4, weight: 8 } as const;
    const fatigue = { type: 'fatigue', events: 2, weight: 10 } as const;
    const fleet = { km: 10_000, tallies: [{ ...fatigue, events: 5 }] };
    expect(costliestBehavior({ km: 400, tallies: [braking, fatigue] }, fleet)).toEqual({
      type: 'fatigue',
      events: 2,
      points: 2.5,
      per100Km: 0.5,
      fleetPer100Km: 0.05,
    });
    expect(costliestBehavior({ km: 400, tallies: [] }, fleet)).toBeNull();
  });
});
