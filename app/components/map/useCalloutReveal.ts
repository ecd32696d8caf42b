import {useRef} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Coordinates} from '../../common/coordinates';
import {getRegionWithTopMargin} from '../../common/search/region';
import {useAppStore} from '../../redux/hooks';
import {searchActions} from '../../redux/searchSlice';
import type {Selection} from '../../redux/searchState';

/** Points from the center of a highlighted marker to what is above or below it. */
const MARKER_CLEARANCE = 36;

/** Returns the callout's layout handler. It moves a pressed marker down until the controls no longer cover the callout. */
export function useCalloutReveal(
  position: Coordinates | undefined,
  topInset: number,
  bottomInset: number,
): (event: LayoutChangeEvent) => void {
  const {dispatch, getState} = useAppStore();
  const revealedSelectionRef = useRef<Selection>(undefined);

  return ({nativeEvent: {layout}}) => {
    const {selection, visibleRegion, mapSize} = getState().search;
    // A callout is laid out again after a pan, which must not be undone.
    const isNewPress =
      selection?.source === 'map' && selection !== revealedSelectionRef.current;
    if (!isNewPress || !position || !mapSize) {
      return;
    }
    revealedSelectionRef.current = selection;
    const topMargin = Math.min(
      topInset + layout.height + MARKER_CLEARANCE,
      mapSize.height - bottomInset - MARKER_CLEARANCE,
    );
    const region = getRegionWithTopMargin(
      visibleRegion,
      position,
      topMargin / mapSize.height,
    );
    if (region) {
      dispatch(searchActions.cameraMoved(region));
    }
  };
}
