import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT } from '../../themes/typography';

/** True when the system's text size leaves no room for texts side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
}
