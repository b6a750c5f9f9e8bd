import { useWindowDimensions } from 'react-native';

/** Android's largest setting. iOS goes to 3.57, at which a header and a footer fill the screen. */
export const MAX_FONT_SCALE = 2;

/** The limit for headers, buttons and badges, whose growth would take the content's space. */
export const MAX_CONTROL_FONT_SCALE = 1.25;

/** True when text is so large that a row has no space for a decorative icon or a second column. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_CONTROL_FONT_SCALE;
}
