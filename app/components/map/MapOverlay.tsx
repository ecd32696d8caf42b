import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {spacing, TOUCH_TARGET_SIZE} from '../../styles/tokens';
import {useEmptyResult} from '../nearby/useEmptyResult';
import {EmptyResultCard} from './EmptyResultCard';
import {MapStatus} from './MapStatus';
import {MyLocationButton} from './MyLocationButton';
import {SearchBanner} from './SearchBanner';
import {useSearchResults} from './useSearchResults';
import {ViewToggle} from './ViewToggle';

type Props = {
  onShowList: () => void;
  onControlsHeightChange: (height: number) => void;
};

/** Everything that floats over the map of a narrow layout, below the search field and the filters. */
export function MapOverlay({onShowList, onControlsHeightChange}: Props) {
  const {t} = useTranslation();
  const {status, resources} = useSearchResults();
  const {width, height} = useWindowDimensions();
  const emptyResult = useEmptyResult();
  // These two states ask the user to move the map, so no card may cover it.
  const hasCard =
    emptyResult && status !== 'noSearch' && status !== 'zoomedOut';
  const isCardBeside = hasCard && width > height;
  const count = resources.length;

  return (
    <View style={styles.overlay}>
      <View style={[styles.group, hasCard && styles.groupAboveCard]}>
        <SearchBanner isFloating />
        <MapStatus />
      </View>
      <View
        onLayout={event =>
          onControlsHeightChange(event.nativeEvent.layout.height)
        }
        style={[
          styles.group,
          styles.bottomGroup,
          isCardBeside && styles.landscapeCardGroup,
        ]}>
        <View style={styles.controls}>
          {!isCardBeside && <View style={styles.spacer} />}
          {!hasCard && (
            <ViewToggle
              icon="list-outline"
              label={
                count > 0 && status !== 'loading'
                  ? t('map.showListWithCount', {count})
                  : t('map.showList')
              }
              onPress={onShowList}
            />
          )}
          <MyLocationButton isFloating />
        </View>
        {hasCard && (
          <EmptyResultCard
            {...emptyResult}
            // In landscape, the message would push the main action out of view.
            message={isCardBeside ? undefined : emptyResult.message}
            onShowList={onShowList}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  group: {
    flexShrink: 1,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  groupAboveCard: {flexShrink: 0, maxHeight: '45%'},
  landscapeCardGroup: {
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
  },
  bottomGroup: {
    minHeight: TOUCH_TARGET_SIZE + spacing.lg,
    paddingBottom: spacing.lg,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Centers the toggle, and gives way first when its label is long.
  spacer: {width: TOUCH_TARGET_SIZE, flexShrink: 1000},
});
