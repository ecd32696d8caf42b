import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {version} from '../../../package.json';
import {formatWebsite} from '../../common/resourceFormat';
import {useDeviceServices} from '../../services/device/useDeviceServices';
import {spacing} from '../../styles/tokens';
import {AppLogo} from '../../ui/AppLogo';
import {AppText} from '../../ui/AppText';
import {TextButton} from '../../ui/TextButton';
import {useExternalActions} from '../../ui/useExternalActions';

export function AboutFooter() {
  const {t} = useTranslation();
  const {websiteUrl} = useDeviceServices();
  const {openWebsite} = useExternalActions();
  return (
    <View style={styles.footer}>
      <AppLogo size={56} />
      <AppText weight="bold" isCentered style={styles.name}>
        {t('common.appName')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('settings.version', {version})}
      </AppText>
      <TextButton
        label={t('settings.website', {host: formatWebsite(websiteUrl)})}
        onPress={() => openWebsite(websiteUrl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {alignItems: 'center', marginTop: spacing.md},
  name: {marginTop: spacing.sm},
});
