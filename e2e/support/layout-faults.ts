// Measures a page for what a person would see as broken.
import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing from outside itself. */
function measure() {
  const THUMB = 43.5;
  const pans = (node: Element | null): boolean =>
    node !== null &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) || pans(node.parentElement));
  const faultOf = (node: Element) => {
    const { left, right, width, height } = node.getBoundingClientRect();
    if (height === 0 || node.closest('.leaflet-container, [aria-hidden=true]')) return;
    if ((left < -1 || right > innerWidth + 1) && !pans(node)) return 'off the screen';
    if (node.matches('button, input, [role]:not([dir])'))
      // Seven days share a calendar's width, however narrow.
      return height < THUMB || width < Math.min(THUMB, innerWidth / 9) ? 'too small' : undefined;
    const letter = parseFloat(getComputedStyle(node).fontSize);
    const isCut = node.scrollWidth > width + 1 || height > 2 * letter;
    return isCut && width < 2.5 * letter ? 'squeezed' : undefined;
  };
  const parts = 'div[dir=auto], h1, button, input, [role=radio], [role=tab], [role=checkbox]';
  return [...document.querySelectorAll(parts)].flatMap((node) => {
    const fault = faultOf(node);
    return fault ? `${fault}: ${(node.ariaLabel ?? node.textContent).slice(0, 40)}` : [];
  });
}

/** Text or controls off the screen, text with no room to be read, and targets under 44 points. */
export const layoutFaults = (page: Page) => page.evaluate(measure);
