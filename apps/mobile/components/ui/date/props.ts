// What the phone's and the browser's date inputs take.
export interface DateInputProps {
  label: string;
  /** `day` holds `YYYY-MM-DD`; `instant` holds ISO 8601 and shows it in the organization's zone. */
  mode?: 'day' | 'instant';
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** Offers a way to empty it. */
  optional?: boolean;
  invalid?: boolean;
}
