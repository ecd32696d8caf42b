import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDeviceServices} from '../../services/device/useDeviceServices';
import {useIsWideLayout} from '../../styles/useIsWideLayout';
import {NearbyList} from '../nearby/NearbyList';
import {useResultAnnouncement} from '../nearby/useResultTitle';
import {MapOverlay} from './MapOverlay';
import {ResourceMap} from './ResourceMap';
import {SearchHeader} from './SearchHeader';
import {useBackPress} from './useBackPress';
import {useSearchLifecycle} from './useSearchLifecycle';

declare module 'react-native' {
  interface ViewProps {
    /** Removes the subtree from a browser's tab order. iOS and Android ignore it. */
    inert?: boolean;
  }
}

/** In a narrow window, the map with the list over it. In a wide one, or with no map, only the list. */
export function MapScreen() {
  const {MapView} = useDeviceServices();
  const hasOwnMap = !useIsWideLayout() && MapView !== null;
  const [isListOpen, setIsListOpen] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);
  const isMapShown = hasOwnMap && !isListOpen;
  useSearchLifecycle();
  useResultAnnouncement();
  useBackPress(hasOwnMap && isListOpen, toggleList);

  function toggleList() {
    Keyboard.dismiss();
    setIsListOpen(!isListOpen);
  }

  return (
    <View style={styles.screen}>
      <View style={styles.foreground}>
        <SearchHeader
          isFloating={isMapShown}
          onHeightChange={setHeaderHeight}
        />
        {isMapShown ? (
          <MapOverlay
            onShowList={toggleList}
            onControlsHeightChange={setControlsHeight}
          />
        ) : (
          <NearbyList onShowMap={hasOwnMap ? toggleList : undefined} />
        )}
      </View>
      {/* The map stays mounted under the list, so that it keeps its camera. */}
      {hasOwnMap && (
        <View
          aria-hidden={isListOpen}
          inert={isListOpen}
          style={StyleSheet.absoluteFill}>
          <ResourceMap topInset={headerHeight} bottomInset={controlsHeight} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  foreground: {flex: 1, zIndex: 1, pointerEvents: 'box-none'},
});
