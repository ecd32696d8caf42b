import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {spacing} from '../../app/styles/tokens';
import {IconButton} from '../../app/ui/IconButton';
import type {MapCamera} from './mapCamera';
import {clampZoom} from './viewport';

type Props = {camera: MapCamera; bottomInset: number};

export function ZoomButtons({camera, bottomInset}: Props) {
  const {t} = useTranslation();

  function changeZoom(levelCount: number) {
    const {lat, lng, zoom} = camera.getViewport();
    camera.moveTo({lat, lng, zoom: clampZoom(zoom + levelCount)});
  }

  return (
    <View style={[styles.buttons, {bottom: bottomInset + spacing.sm}]}>
      <IconButton
        isFloating
        icon="add"
        accessibilityLabel={t('website.zoomIn')}
        onPress={() => changeZoom(1)}
      />
      <IconButton
        isFloating
        icon="remove"
        accessibilityLabel={t('website.zoomOut')}
        onPress={() => changeZoom(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {position: 'absolute', right: spacing.lg, gap: spacing.sm},
});
