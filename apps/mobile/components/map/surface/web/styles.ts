// The app's look for Leaflet's own elements, and text that Leaflet shows as text.
import { colors, fontFamily, radius, size, space, typeScale } from '@/constants';
import { mapColors, mapMs, mapSize } from '@/constants/map';

const { fontSize, lineHeight } = typeScale.pill;

export const leafletStyles = `
.fleet-map.leaflet-container { position: absolute; inset: 0; z-index: 0; background: ${mapColors.land}; font: 600 ${fontSize}px/${lineHeight}px ${fontFamily}; }
.fleet-map .leaflet-bottom { bottom: var(--covered); }
.fleet-map .leaflet-control-attribution, .fleet-map .leaflet-control-scale-line { background: ${mapColors.halo}; color: ${colors.muted}; border-color: ${colors.muted}; text-shadow: none; font-weight: 400; }
.fleet-map .leaflet-control-attribution a { color: ${colors.text}; text-decoration: underline; }
.fleet-map-pin { border-radius: 50%; }
.fleet-map-pin svg { display: block; }
.fleet-map-pin span, .fleet-map-label span { position: absolute; left: 50%; transform: translateX(-50%); white-space: nowrap; pointer-events: none; }
.fleet-map-pin span { top: ${size.touch - space.xxs}px; max-width: ${mapSize.caption}px; overflow: hidden; text-overflow: ellipsis; padding: 0 ${space.xxs}px; border-radius: ${radius.badge}px; background: ${mapColors.halo}; color: ${colors.text}; }
.fleet-map-pin[data-kind=name] span { top: ${-space.md}px; background: none; color: ${colors.muted}; font-weight: 500; text-shadow: 0 0 ${space.xxs}px ${colors.screen}; }
.fleet-map-label span { color: ${colors.muted}; font-weight: 400; font-style: italic; transition: opacity ${mapMs.labelCheck}ms; text-shadow: 0 0 ${space.xxs}px ${colors.screen}; }
.fleet-map-label .covered { opacity: 0; }
.fleet-map-label.district span, .fleet-map-label.town span { font-style: normal; letter-spacing: 0.2em; text-transform: uppercase; }
.fleet-map-label.town span { font-size: ${typeScale.header.fontSize}px; font-weight: 600; }
.fleet-map-grid .leaflet-tile { box-shadow: inset 1px 1px ${mapColors.grid}; }
.fleet-map-darkened { filter: ${mapColors.darkenFilter}; }
`;

export const textElement = (text: string) =>
  Object.assign(document.createElement('span'), { textContent: text });

/** For the options that Leaflet reads as HTML. */
export const asHtml = (text: string) => textElement(text).innerHTML;
