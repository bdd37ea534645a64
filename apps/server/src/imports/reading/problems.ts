// The two ways in which a file can be wrong.
/** Nothing in the file can be used. */
export class FileProblem extends Error {}

/** One row cannot be used; the others still can. */
export class RowProblem extends Error {}

/** A user's value inside a message, cut short so that the message stays readable. */
export const quoted = (text: string) => `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
