import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {isListingStale} from '../../app/common/listingAge';
import type {Resource} from '../../app/common/resource';
import {getLocalTime} from '../../app/common/schedule/localTime';
import {useCurrentTime} from '../../app/services/useCurrentTime';
import {Badge} from '../../app/ui/Badge';
import {layoutStyles} from '../ui/layoutStyles';
import {formatVerification} from './fieldRows';

type Props = {resource: Resource};

export function ResourceBadges({resource}: Props) {
  const {t} = useTranslation();
  const timeMs = useCurrentTime();
  const {status, season, hours, timeZone} = resource;
  const today = getLocalTime(timeMs, timeZone).date;
  return (
    <View style={layoutStyles.row}>
      {status === 'closed' && <Badge tone="danger" label="Closed" />}
      {season && season.endDate < today && (
        <Badge tone="danger" label="Season ended" />
      )}
      <Badge
        tone={isListingStale(resource, timeMs) ? 'warning' : 'neutral'}
        label={formatVerification(t, resource)}
      />
      {hours.length === 0 && <Badge tone="warning" label="Hours unknown" />}
    </View>
  );
}
