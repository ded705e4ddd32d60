import type { ComponentType, ReactNode } from 'react';

export interface BottomSheetProps {
  /** What the collapsed sheet shows. */
  summary: ReactNode;
  /** Follows the summary. Its first rows show while the sheet is collapsed, and the rest after a drag. */
  details?: ReactNode;
  /** The height of the parent, and the part at its top that the expanded sheet leaves uncovered. */
  containerHeight: number;
  topInset: number;
  /** With this, the user can drag the sheet off the screen. The caller then unmounts it. */
  onClose?: () => void;
  onCollapsedHeightChange: (height: number) => void;
}

/** A panel at the bottom of its parent, which leaves the rest of the parent interactive. */
export type BottomSheetComponent = ComponentType<BottomSheetProps>;
