import {useEffect, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../../common/search/region';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {searchActions} from '../../redux/searchSlice';

/** Returns the map's layout handler. It keeps the size in the store, also after "Clear all my data" resets that. */
export function useMapSize(): (event: LayoutChangeEvent) => void {
  const dispatch = useAppDispatch();
  const storedSize = useAppSelector(state => state.search.mapSize);
  const [size, setSize] = useState<Size>();

  useEffect(() => {
    if (size && size !== storedSize) {
      dispatch(searchActions.mapResized(size));
    }
  }, [dispatch, size, storedSize]);

  return event => {
    const {width, height} = event.nativeEvent.layout;
    // A browser lays out a hidden screen at size 0.
    if (width > 0 && height > 0) {
      setSize({width, height});
    }
  };
}
