import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {
  exceedsSearchLimit,
  hasLeftRegion,
  isWiderThan,
} from '../../common/search/region';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {searchActions} from '../../redux/searchSlice';
import type {SearchState} from '../../redux/searchState';
import {radii} from '../../styles/tokens';
import {Touchable} from '../../ui/Touchable';
import {MapPill} from './MapPill';
import {useSearchResults} from './useSearchResults';

function showsUnsearchedArea(
  {search, pendingRequest, cameraRegion, visibleRegion}: SearchState,
  isTruncated: boolean,
): boolean {
  if (!search) {
    return !pendingRequest || hasLeftRegion(visibleRegion, cameraRegion);
  }
  // After a truncated reply, a smaller region can hold resources that were left out.
  return (
    !pendingRequest &&
    (hasLeftRegion(visibleRegion, search.region) ||
      (isTruncated && isWiderThan(search.region, visibleRegion)))
  );
}

/** The pill at the top of the map: progress, the zoom hint or "Search this area". */
export function MapStatus() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {status, isTruncated} = useSearchResults();
  const requestKind = useAppSelector(
    state => state.search.pendingRequest?.kind,
  );
  const isZoomedOut = useAppSelector(state =>
    exceedsSearchLimit(state.search.visibleRegion),
  );
  const hasNotice = useAppSelector(state => state.search.notice !== undefined);
  const isUnsearched = useAppSelector(state =>
    showsUnsearchedArea(state.search, isTruncated),
  );

  if (status === 'offline') {
    return null;
  }
  if (isUnsearched && !isZoomedOut) {
    return (
      <Touchable
        aria-label={t('map.searchThisArea')}
        onPress={() => dispatch(searchActions.visibleRegionSearched())}
        style={styles.button}>
        <MapPill
          icon="refresh"
          color="accent"
          label={t('map.searchThisArea')}
        />
      </Touchable>
    );
  }
  if (requestKind || status === 'loading') {
    return (
      <MapPill
        label={t(requestKind === 'location' ? 'map.locating' : 'map.loading')}
      />
    );
  }
  // Before the first search, a notice already says what to do.
  return isZoomedOut && !(hasNotice && status === 'noSearch') ? (
    <MapPill
      icon="add-circle-outline"
      label={t('nearby.empty.zoomedOut.title')}
    />
  ) : null;
}

const styles = StyleSheet.create({
  button: {alignSelf: 'center', maxWidth: '100%', borderRadius: radii.pill},
});
