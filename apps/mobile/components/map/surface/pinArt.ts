// Draws each kind of pin as an SVG picture, for both platforms.
import type { Severity } from '@fleet/core/common';
import { type VehicleState, vehicleStates } from '@fleet/core/tracking';
import { colors, fontFamily, severityLooks, size, typeScale, vehicleStateLooks } from '@/constants';
import type { MapPin, PinLook } from './scene';

const INK = colors.onFill;
const DISC = size.marker / 2;
const HEADING_STEP = 10;

const circle = (r: number, fill: string, more = '') => `<circle r="${r}" fill="${fill}" ${more}/>`;

/** The dark edge keeps a marker apart from a light base map. */
const disc = (r: number, fill: string) =>
  circle(r + 1, INK) + circle(r, colors.ring) + circle(r - size.edge, fill);

const text = (content: string | number, fill: string) =>
  `<text y="4" text-anchor="middle" font-family="${fontFamily}" font-weight="700" ` +
  `font-size="${typeScale.caption.fontSize}" fill="${fill}">${content}</text>`;

const stroked = (path: string) =>
  `<path d="${path}" fill="none" stroke="${INK}" stroke-width="2" stroke-linecap="round"/>`;

const stateGlyphs: Record<VehicleState, string> = {
  moving: `<path d="M0-8 6 6.5 0 3.2-6 6.5Z" fill="${INK}"/>`,
  idle: `<path d="M-4.5-5h3.2v10h-3.2ZM1.3-5h3.2v10h-3.2Z" fill="${INK}"/>`,
  stopped: `<rect x="-4.5" y="-4.5" width="9" height="9" rx="1.5" fill="${INK}"/>`,
  offline: stroked('M-4.2-4.2a6 6 0 0 0 8.4 8.4 6 6 0 0 0-8.4-8.4l8.4 8.4'),
  none: '',
};

const eventOutlines: Record<Severity, string> = {
  critical: 'M-4-10h8l6 6v8l-6 6h-8l-6-6v-8Z',
  warning: 'M0-12 12 9h-24Z',
  info: 'M-10 0a10 10 0 0 0 20 0 10 10 0 0 0-20 0Z',
};

const stateColor = (state: VehicleState) => colors[vehicleStateLooks[state].color];

function vehicle({ state, heading, flagged }: Extract<PinLook, { kind: 'vehicle' }>) {
  const turn = state === 'moving' ? Math.round(heading / HEADING_STEP) * HEADING_STEP : 0;
  const flag = circle(7, INK) + circle(6, colors.critical) + stroked('M0-3v2.5M0 3v.1');
  return (
    disc(DISC, stateColor(state)) +
    `<g transform="rotate(${turn})">${stateGlyphs[state]}</g>` +
    (flagged ? `<g transform="translate(12 -12)">${flag}</g>` : '')
  );
}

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
      return vehicle(look);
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

/** A square of `size.touch` around the pin's position. It holds none of the users' text. */
export function pinArt({ look, selected }: MapPin): string {
  const half = size.touch / 2;
  const halo = circle(
    half - 2,
    colors.accent,
    `fill-opacity="0.3" stroke="${colors.accent}" stroke-width="2"`,
  );
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size.touch}" height="${size.touch}" ` +
    `viewBox="${-half} ${-half} ${size.touch} ${size.touch}">${selected ? halo : ''}${body(look)}</svg>`
  );
}
