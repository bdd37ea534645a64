// Draws each kind of pin as an SVG picture, for both platforms.
import type { Severity } from '@fleet/core/common';
import { type VehicleState, vehicleStates } from '@fleet/core/tracking';
import { colors, fontFamily, severityLooks, size, typeScale } from '@/constants';
import type { MapPin, PinLook } from './scene';
import { circle, DISC, disc, framed, INK, stateColor, stroked, vehicleShapes } from './vehicleArt';

const text = (content: string | number, fill: string) =>
  `<text y="4" text-anchor="middle" font-family="${fontFamily}" font-weight="700" ` +
  `font-size="${typeScale.caption.fontSize}" fill="${fill}">${content}</text>`;

const eventOutlines: Record<Severity, string> = {
  critical: 'M-4-10h8l6 6v8l-6 6h-8l-6-6v-8Z',
  warning: 'M0-12 12 9h-24Z',
  info: 'M-10 0a10 10 0 0 0 20 0 10 10 0 0 0-20 0Z',
};

/** A ring that shows each state's share, around the count. */
function cluster(counts: Partial<Record<VehicleState, number>>) {
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  const r = total < 10 ? DISC : total < 100 ? DISC + 2 : DISC + 4;
  const around = 2 * Math.PI * r;
  let turned = -90;
  const arcs = vehicleStates.flatMap((state) => {
    const share = (counts[state] ?? 0) / total;
    const from = turned;
    turned += share * 360;
    const dash = `stroke-dasharray="${(share * around).toFixed(1)} ${Math.ceil(around)}"`;
    const arc = `stroke="${stateColor(state)}" stroke-width="4" ${dash}`;
    return share ? circle(r, 'none', `${arc} transform="rotate(${Math.round(from)})"`) : [];
  });
  const count = total < 1000 ? total : `${Math.floor(total / 1000)}k`;
  return circle(r + 3, colors.card) + arcs.join('') + text(count, colors.text);
}

function body(look: PinLook): string {
  switch (look.kind) {
    case 'vehicle':
      return vehicleShapes(look);
    case 'cluster':
      return cluster(look.counts);
    case 'stop':
      return circle(DISC - 1, INK) + circle(DISC - 3, colors.text) + text(look.number, INK);
    case 'event': {
      const fill = colors[severityLooks[look.severity].color];
      const edge = `stroke="${INK}" stroke-width="2" stroke-linejoin="round"`;
      return `<path d="${eventOutlines[look.severity]}" fill="${fill}" ${edge}/>${stroked('M0-4v4.5M0 4.5v.1')}`;
    }
    case 'handle':
      return disc(DISC - 5, colors.accent);
    case 'name':
      return '';
  }
}

/** It holds none of the users' text. */
export function pinArt({ look, selected }: MapPin): string {
  const halo = circle(
    size.touch / 2 - 2,
    colors.accent,
    `fill-opacity="0.3" stroke="${colors.accent}" stroke-width="2"`,
  );
  return framed((selected ? halo : '') + body(look));
}
