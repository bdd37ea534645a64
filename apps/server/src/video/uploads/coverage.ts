// Which bytes of a file have arrived, given parts that may overlap, repeat or come in any order.
export interface ByteRange {
  offset: number;
  length: number;
}

/** Walks the parts in file order. `pieces` hold each byte once; `skip` is what a part repeats. */
export function coverage<Part extends ByteRange>(parts: readonly Part[], size: number) {
  const gaps: ByteRange[] = [];
  const pieces: { part: Part; skip: number }[] = [];
  let reached = 0;
  for (const part of [...parts].sort((a, b) => a.offset - b.offset)) {
    if (part.offset + part.length <= reached) continue;
    if (part.offset > reached) gaps.push({ offset: reached, length: part.offset - reached });
    pieces.push({ part, skip: Math.max(0, reached - part.offset) });
    reached = part.offset + part.length;
  }
  if (reached < size) gaps.push({ offset: reached, length: size - reached });
  return { gaps, pieces, missing: gaps.reduce((sum, gap) => sum + gap.length, 0) };
}
