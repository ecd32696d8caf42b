import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {lightTheme} from '../../styles/themes';
import {fixedColors, radii, spacing} from '../../styles/tokens';
import {ThemeContext} from '../../styles/useTheme';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {useHelplines} from './useHelplines';

/** The brand fill is the same in both themes, so its content always takes the light theme. */
export function HelplineCard() {
  const {t} = useTranslation();
  const {helplineLabel, hotlineDetails, callHelpline, callHotline} =
    useHelplines();
  return (
    <ThemeContext value={lightTheme}>
      <View style={styles.card}>
        <View style={styles.highlight} />
        <View>
          <AppText role="heading" variant="heading">
            {t('help.title')}
          </AppText>
          <AppText>{t('help.message')}</AppText>
        </View>
        <View style={styles.buttons}>
          <Button
            variant="inverse"
            icon="call"
            label={helplineLabel}
            onPress={callHelpline}
            style={styles.button}
          />
          <Button
            variant="plain"
            label={t('help.hotline')}
            onPress={callHotline}
            style={styles.button}
          />
        </View>
        <AppText variant="caption">{hotlineDetails}</AppText>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: lightTheme.colors.brand,
  },
  highlight: {
    position: 'absolute',
    top: -110,
    right: -70,
    width: 240,
    height: 240,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.brandHighlight,
  },
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, minWidth: '46%'},
});
