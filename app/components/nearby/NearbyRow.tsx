import {memo, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Resource} from '../../common/resource';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectFilters} from '../../redux/searchSelectors';
import {searchActions} from '../../redux/searchSlice';
import {spacing} from '../../styles/tokens';
import {ResourceCard} from '../resource/ResourceCard';
import {useOpenResource} from '../resource/useOpenResource';
import {ListHeading} from './ListHeading';
import type {ListItem} from './listItems';

type Props = ListItem & {
  /** True when the row and its marker highlight each other. */
  isBesideMap: boolean;
};

export const NearbyRow = memo(function NearbyRowContent({
  resource,
  heading,
  isBesideMap,
}: Props) {
  const dispatch = useAppDispatch();
  const openResource = useOpenResource();
  const filters = useAppSelector(selectFilters);
  const isSelected = useAppSelector(
    state => state.search.selection?.resourceId === resource.id,
  );
  const selectResource = useCallback(
    ({id}: Resource) =>
      dispatch(
        searchActions.selectionChanged({resourceId: id, source: 'list'}),
      ),
    [dispatch],
  );
  return (
    <View style={styles.row}>
      {heading && <ListHeading {...heading} variant="subheading" />}
      <ResourceCard
        resource={resource}
        scope={filters}
        isHighlighted={isBesideMap && isSelected}
        onPress={openResource}
        onHighlight={isBesideMap ? selectResource : undefined}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingBottom: spacing.md},
});
