// What the phone's and the browser's marker sheets have in common.
import type { ReactNode } from 'react';

/** The share of the map's height that a sheet may take. */
export const SHEET_SHARE = 0.55;

export interface MarkerSheetProps {
  /** How much of the map's foot the sheet covers. */
  onHeight: (height: number) => void;
  onClose: () => void;
  children: ReactNode;
}
