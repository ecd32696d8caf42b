import {useWindowDimensions} from 'react-native';

/** The portrait width of the smallest iPad. */
const WIDE_LAYOUT_MIN_WIDTH = 744;

/** True when the window has room for a screen beside the map. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
