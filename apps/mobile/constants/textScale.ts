// A phone enlarges text by itself, so the type scale stays as written.
export const textScale: number = 1;
