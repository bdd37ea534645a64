// What one row does to the record that it names.

/** A whole form adds a record; an id with the fields that differ changes one. */
export type Change<Form> = (Form & { id?: undefined }) | (Partial<Form> & { id: string });

/** A blank cell leaves its field as it is. */
export const differences = <Form extends object>(given: Form, current: object): Partial<Form> => {
  const now = new Map<string, unknown>(Object.entries(current));
  const entries = Object.entries(given) as [string, unknown][];
  return Object.fromEntries(
    entries.filter(([field, value]) => value != null && value !== now.get(field)),
  ) as Partial<Form>;
};
