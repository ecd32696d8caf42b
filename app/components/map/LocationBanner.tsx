import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../redux/hooks';
import type {LocationFailure} from '../../redux/searchState';
import {recenterOnUser} from '../../redux/searchThunks';
import {useDeviceServices} from '../../services/device/useDeviceServices';
import {Banner} from '../../ui/Banner';
import {TextButton} from '../../ui/TextButton';

type Props = {failure: LocationFailure; onDismiss: () => void};

export function LocationBanner({failure, onDismiss}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {openSettings} = useDeviceServices().location;
  const isBlocked = failure === 'blocked';
  return (
    <Banner
      tone="accent"
      icon="navigate-outline"
      title={t(
        failure === 'unavailable'
          ? 'map.location.unavailableTitle'
          : 'map.location.offTitle',
      )}
      message={t(
        `map.location.${isBlocked && !openSettings ? 'blockedInBrowser' : failure}`,
      )}
      onDismiss={onDismiss}>
      {isBlocked && openSettings ? (
        <TextButton
          label={t('map.location.openSettings')}
          onPress={openSettings}
        />
      ) : (
        <TextButton
          label={t(
            failure === 'requestable' ? 'map.location.allow' : 'common.retry',
          )}
          onPress={() => dispatch(recenterOnUser())}
        />
      )}
    </Banner>
  );
}
