// What a confirmation asks.
export interface Question {
  title: string;
  message?: string;
  /** The confirming button's word: "Archive", never "OK". */
  action: string;
  destructive?: boolean;
}
