import type { Size } from '../../../hooks/useLayoutSize';
import type { Tone } from '../../../theme/palettes';

/** The size is the space available. */
export interface TachometerProps extends Size {
  valueText: string;
  /** Why there is no value; null while there is one. */
  caption: string | null;
  tone: Tone;
}
