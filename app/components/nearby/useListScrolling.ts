import {useEffect, useEffectEvent, useRef} from 'react';
import type {FlatList} from 'react-native';
import {useDebouncedCallback} from 'use-debounce';
import {useAppSelector} from '../../redux/hooks';
import {selectFilters} from '../../redux/searchSelectors';
import {useIsMotionReduced} from '../../ui/useIsMotionReduced';
import type {ListItem} from './listItems';

const INITIAL_ROW_COUNT = 8;

/** Time for the list to measure the rows that an estimated scroll brought into view. */
const SCROLL_RETRY_DELAY_MS = 80;

/** Props that scroll a list to its top for each new search, and to the row of a pressed marker. */
export function useListScrolling(items: ListItem[], isBesideMap: boolean) {
  const listRef = useRef<FlatList<ListItem>>(null);
  const isMotionReduced = useIsMotionReduced();
  const searchId = useAppSelector(state => state.search.search?.id);
  const filters = useAppSelector(selectFilters);
  const mapSelection = useAppSelector(({search: {selection}}) =>
    isBesideMap && selection?.source === 'map' ? selection : undefined,
  );

  const selectedIndex = items.findIndex(
    ({resource}) => resource.id === mapSelection?.resourceId,
  );

  function scrollToSelection() {
    if (selectedIndex >= 0) {
      listRef.current?.scrollToIndex({
        index: selectedIndex,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
    }
  }
  const handleSelectionChange = useEffectEvent(scrollToSelection);
  const retryScroll = useDebouncedCallback(
    scrollToSelection,
    SCROLL_RETRY_DELAY_MS,
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filters, searchId]);

  useEffect(() => {
    handleSelectionChange();
  }, [mapSelection]);

  return {
    ref: listRef,
    // Otherwise the list would reach a distant row only one batch of rows at a time.
    initialNumToRender: Math.max(selectedIndex, 0) + INITIAL_ROW_COUNT,
    // Rows differ in height, so the offset of one that was never rendered is unknown.
    onScrollToIndexFailed({
      index,
      averageItemLength,
    }: {
      index: number;
      averageItemLength: number;
    }) {
      listRef.current?.scrollToOffset({
        offset: index * averageItemLength,
        animated: false,
      });
      retryScroll();
    },
  };
}
