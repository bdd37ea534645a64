// Browsers leave text in pixels alone, so the type scale follows the reader's font size setting.
const USUAL_FONT_SIZE = 16;

export const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
