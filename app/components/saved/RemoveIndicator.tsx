import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {radii, spacing} from '../../styles/tokens';
import {createStylesHook} from '../../styles/useTheme';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';

/** What a swipe reveals behind a row. The label's width is the distance that the swipe travels. */
export function RemoveIndicator() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.background} />
      <View aria-hidden style={styles.label}>
        <Icon name="trash-outline" size={22} color="onAccent" />
        <AppText variant="caption" weight="semiBold" color="onAccent">
          {t('saved.remove')}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  // The margin keeps the color from showing at the corners of a row at rest.
  background: {
    ...StyleSheet.absoluteFill,
    margin: 1,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
  label: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
}));
