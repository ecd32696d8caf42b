import {StyleSheet, View} from 'react-native';
import type {MarkerAppearance} from '../services/device/mapView';
import {
  fixedColors,
  radii,
  resourceTypeColors,
  resourceTypeIcons,
  shadows,
} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';

type Props = {marker: MarkerAppearance; isHighlighted?: boolean};

/** A marker's picture. The search center is anchored at its bottom edge, the others at their center. */
export function MarkerView({marker, isHighlighted}: Props) {
  switch (marker.kind) {
    case 'resource':
      return (
        <View
          style={[
            styles.disc,
            isHighlighted && styles.largeDisc,
            {backgroundColor: resourceTypeColors[marker.resourceType]},
          ]}>
          <Icon
            name={resourceTypeIcons[marker.resourceType]}
            size={isHighlighted ? 23 : 18}
            style={styles.glyph}
          />
        </View>
      );
    case 'cluster':
      return (
        <View style={[styles.disc, styles.cluster]}>
          <AppText
            variant="detail"
            weight="bold"
            allowFontScaling={false}
            style={styles.glyph}>
            {marker.count}
          </AppText>
        </View>
      );
    case 'searchCenter':
      return <Icon name="location" size={36} />;
    case 'userLocation':
      return (
        <View style={styles.halo}>
          <View style={[styles.disc, styles.locationDot]} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderColor: fixedColors.white,
    borderRadius: radii.pill,
    boxShadow: shadows.marker,
  },
  largeDisc: {width: 46, height: 46},
  cluster: {width: 42, height: 42, backgroundColor: fixedColors.ink},
  glyph: {color: fixedColors.white},
  halo: {
    padding: 14,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.userLocationHalo,
  },
  locationDot: {
    width: 20,
    height: 20,
    backgroundColor: fixedColors.userLocation,
  },
});
