import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type {Resource} from '../../common/resource';
import type {SavedResource} from '../../redux/savedSlice';
import {useDeviceServices} from '../../services/device/useDeviceServices';
import {radii, shadows, spacing} from '../../styles/tokens';
import {createStylesHook} from '../../styles/useTheme';
import {TextButton} from '../../ui/TextButton';
import {feedbackStyles} from '../../ui/Touchable';
import {ResourceSummary} from '../resource/ResourceSummary';
import {RemoveIndicator} from './RemoveIndicator';

type Props = {
  saved: SavedResource;
  onOpen: (resource: Resource) => void;
  onRemove: (saved: SavedResource) => void;
};

function renderRemoveIndicator() {
  return <RemoveIndicator />;
}

export const SavedRow = memo(function SavedRowContent({
  saved,
  onOpen,
  onRemove,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {hasPointerInput} = useDeviceServices();
  return (
    <Swipeable
      renderRightActions={renderRemoveIndicator}
      onSwipeableOpen={() => onRemove(saved)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}>
      {/* React Native's own Pressable would also fire at the end of a swipe. */}
      <Pressable
        role="button"
        accessibilityActions={[{name: 'remove', label: t('saved.remove')}]}
        onAccessibilityAction={({nativeEvent}) =>
          nativeEvent.actionName === 'remove' && onRemove(saved)
        }
        onPress={() => onOpen(saved.snapshot)}
        style={({pressed}) => [
          styles.summary,
          pressed && feedbackStyles.pressed,
        ]}>
        <ResourceSummary resource={saved.snapshot} />
      </Pressable>
      {hasPointerInput && (
        <View style={styles.actions}>
          <TextButton
            icon="trash-outline"
            color="textSecondary"
            label={t('saved.remove')}
            accessibilityLabel={t('saved.removeNamed', {
              name: saved.snapshot.name,
            })}
            onPress={() => onRemove(saved)}
          />
        </View>
      )}
    </Swipeable>
  );
});

const useStyles = createStylesHook(({colors}) => ({
  container: {overflow: 'visible'},
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  summary: {padding: 14, borderRadius: radii.card},
  actions: {
    alignItems: 'flex-end',
    marginHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
