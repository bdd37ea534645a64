// What the phone's and the browser's file handling have in common.
export interface PickedFile {
  name: string;
  mimeType: string;
  uri: string;
  /** The bytes, in a browser. */
  blob?: Blob;
}

/** The share of the file sent so far, from 0 to 1. */
export type OnProgress = (fraction: number) => void;
