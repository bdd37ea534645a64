// What one row does to the record that it names.
export interface Change<Form> {
  row: number;
  /** Absent for a new record. */
  id?: string;
  /** The whole form for a new record, and the fields that differ for an existing one. */
  values: Partial<Form>;
}

/** A blank cell leaves its field as it is. */
export const differences = <Form extends object>(given: Form, current: object): Partial<Form> => {
  const now = new Map<string, unknown>(Object.entries(current));
  const entries = Object.entries(given) as [string, unknown][];
  return Object.fromEntries(
    entries.filter(([field, value]) => value != null && value !== now.get(field)),
  ) as Partial<Form>;
};
