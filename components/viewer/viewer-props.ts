import type { Picture } from '@tarima/contract';

export interface ViewerProps {
  pictures: readonly Picture[];
  /** The index of the picture that is shown. */
  index: number;
  /** Called with the index to show next, or with null to close the viewer. */
  onChange: (index: number | null) => void;
}
