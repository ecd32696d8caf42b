import {FlatList, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDeviceServices} from '../../services/device/useDeviceServices';
import {spacing, TOUCH_TARGET_SIZE} from '../../styles/tokens';
import {createStylesHook} from '../../styles/useTheme';
import {SkeletonList} from '../../ui/SkeletonList';
import {usePullToRefresh} from '../../ui/usePullToRefresh';
import {useSearchResults} from '../map/useSearchResults';
import {ViewToggle} from '../map/ViewToggle';
import {buildListItems} from './listItems';
import {NearbyHeader} from './NearbyHeader';
import {NearbyRow} from './NearbyRow';
import {NextSteps} from './NextSteps';
import {useListScrolling} from './useListScrolling';

type Props = {
  /** Undefined when the list does not cover a map. */
  onShowMap?: () => void;
};

/** Rendered rows, in multiples of the list's height. */
const WINDOW_SIZE = 7;

export function NearbyList({onShowMap}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isBesideMap = useDeviceServices().MapView !== null && !onShowMap;
  const results = useSearchResults();
  const {status, refetch} = results;
  const items = buildListItems(t, results);
  const scrollingProps = useListScrolling(items, isBesideMap);
  const refreshProps = usePullToRefresh(async () => refetch?.());
  const coveredHeight = onShowMap
    ? TOUCH_TARGET_SIZE + spacing.xl
    : insets.bottom;

  return (
    <View style={styles.container}>
      {/* It precedes the list, so that a keyboard or a screen reader reaches it before 500 rows. */}
      {onShowMap && (
        <View style={styles.toggle}>
          <ViewToggle
            icon="map-outline"
            label={t('map.showMap')}
            onPress={onShowMap}
          />
        </View>
      )}
      <FlatList
        {...scrollingProps}
        {...refreshProps}
        role="region"
        aria-label={t('nearby.title')}
        tabIndex={0}
        data={items}
        keyExtractor={({resource}) => resource.id}
        renderItem={({item}) => (
          <NearbyRow {...item} isBesideMap={isBesideMap} />
        )}
        ListHeaderComponent={NearbyHeader}
        ListEmptyComponent={
          status === 'loading' || status === 'locating' ? SkeletonList : null
        }
        ListFooterComponent={items.length > 0 ? NextSteps : null}
        windowSize={WINDOW_SIZE}

        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {paddingBottom: coveredHeight + spacing.md},
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {flex: 1, backgroundColor: colors.background},
  content: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
  toggle: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: spacing.lg,
    zIndex: 1,
  },
}));
