import {useTranslation} from 'react-i18next';
import {Banner} from '../../ui/Banner';
import {TextButton} from '../../ui/TextButton';
import {useHelplines} from '../help/useHelplines';
import {useSearchResults} from './useSearchResults';

type Props = {offersHelplines?: boolean};

export function OfflineSearchBanner({offersHelplines}: Props) {
  const {t} = useTranslation();
  const {helplineLabel, callHelpline, callHotline} = useHelplines();
  const hasResources = useSearchResults().resources.length > 0;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.offline')}
      message={t(
        hasResources ? 'map.offline.withSaved' : 'map.offline.withoutSaved',
      )}>
      {/* With no resources, the empty state offers them. */}
      {offersHelplines && hasResources && (
        <>
          <TextButton
            color="warning"
            icon="call-outline"
            label={helplineLabel}
            onPress={callHelpline}
          />
          <TextButton
            color="warning"
            label={t('help.hotline')}
            onPress={callHotline}
          />
        </>
      )}
    </Banner>
  );
}
