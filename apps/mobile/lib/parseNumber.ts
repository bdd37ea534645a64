// A number as people type it: "120,000", "120 000", "1.5" or "1,5". Anything else is NaN.
export function parseNumber(text: string): number {
  const bare = text.replace(/\s/g, '');
  if (/^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(bare)) return Number(bare.replaceAll(',', ''));
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(bare) ? Number(bare.replace(',', '.')) : NaN;
}
