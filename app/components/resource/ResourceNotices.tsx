import {useTranslation} from 'react-i18next';
import {isListingStale} from '../../common/listingAge';
import type {Resource} from '../../common/resource';
import {formatDateRange} from '../../common/schedule/hoursFormat';
import {getLocalTime} from '../../common/schedule/localTime';
import {findException} from '../../common/schedule/openingStatus';
import {COMMUNITY_HELPLINE_NUMBER} from '../../config/helplines';
import {useCurrentTime} from '../../services/useCurrentTime';
import {Banner} from '../../ui/Banner';

type Props = {resource: Resource; isUnlisted: boolean; isOffline: boolean};

export function ResourceNotices({resource, isUnlisted, isOffline}: Props) {
  const {t} = useTranslation();
  const timeMs = useCurrentTime();
  if (resource.status === 'closed') {
    return (
      <Banner
        tone="danger"
        icon="close-circle"
        title={t('schedule.reportedClosed')}
        message={t('resource.closedMessage')}
      />
    );
  }
  const exception = findException(
    resource,
    getLocalTime(timeMs, resource.timeZone).date,
  );
  return (
    <>
      {isOffline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('common.offline')}
          message={t('resource.cachedMessage')}
        />
      )}
      {isUnlisted && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          title={t('resource.unlisted.title')}
          message={t('resource.unlisted.message')}
        />
      )}
      {exception && (
        <Banner
          tone="warning"
          icon="calendar-outline"
          title={t(
            exception.kind === 'season'
              ? 'schedule.season'
              : 'schedule.closures',
            {dates: formatDateRange(t, exception.range)},
          )}
        />
      )}
      {isListingStale(resource, timeMs) && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title={t('resource.stale.title')}
          message={
            resource.phone
              ? t('resource.stale.message')
              : t('resource.stale.messageWithoutPhone', {
                  number: COMMUNITY_HELPLINE_NUMBER,
                })
          }
        />
      )}
    </>
  );
}
