import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppDispatch} from '../../redux/hooks';
import {searchActions} from '../../redux/searchSlice';
import {spacing, TOUCH_TARGET_SIZE} from '../../styles/tokens';
import {MapStatus} from './MapStatus';
import {MyLocationButton} from './MyLocationButton';
import {ResourceMap} from './ResourceMap';
import {useFocusedResource} from './useFocusedResource';

type Props = {
  /** The resource of the screen that is open in the panel. */
  focusedResourceId?: string;
};

/** The map of a wide layout, beside whichever screen is open. */
export function MapPane({focusedResourceId}: Props) {
  const dispatch = useAppDispatch();
  const bottom = useSafeAreaInsets().bottom + spacing.lg;
  const focusedResource = useFocusedResource(focusedResourceId);

  useEffect(() => {
    if (focusedResource) {
      dispatch(searchActions.resourceFocused(focusedResource));
    }
  }, [dispatch, focusedResource]);

  return (
    <View style={styles.pane}>
      <View style={styles.status}>{!focusedResourceId && <MapStatus />}</View>
      <MyLocationButton isFloating style={[styles.locationButton, {bottom}]} />
      <ResourceMap
        focusedResource={focusedResource}
        topInset={spacing.lg + TOUCH_TARGET_SIZE}
        bottomInset={bottom + TOUCH_TARGET_SIZE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1},
  status: {
    position: 'absolute',
    top: spacing.lg,
    left: spacing.lg,
    right: spacing.lg,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  locationButton: {position: 'absolute', right: spacing.lg, zIndex: 1},
});
