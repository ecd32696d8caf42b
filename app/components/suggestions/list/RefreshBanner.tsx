import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../../services/useIsOnline';
import {spacing} from '../../../styles/tokens';
import {Banner} from '../../../ui/Banner';
import {TextButton} from '../../../ui/TextButton';
import {buildNotice} from '../notices';

type Props = {hasFailed: boolean; onRetry: () => void};

export function RefreshBanner({hasFailed, onRetry}: Props) {
  const {t} = useTranslation();
  if (!useIsOnline()) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('common.offline')}
        message={t('suggestions.list.offlineMessage')}
        style={styles.banner}
      />
    );
  }
  return hasFailed ? (
    <Banner {...buildNotice(t, 'refreshFailed')} style={styles.banner}>
      <TextButton color="warning" label={t('common.retry')} onPress={onRetry} />
    </Banner>
  ) : null;
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.md},
});
