import type {ViewProps} from 'react-native';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {formatDistance, getDistanceKm} from '../../common/distance';
import {formatStaleHint} from '../../common/listingAge';
import type {Resource} from '../../common/resource';
import {
  describeStatus,
  type StatusDescription,
} from '../../common/schedule/statusFormat';
import {joinParts} from '../../common/textFormat';
import {useAppSelector} from '../../redux/hooks';
import {selectFilters} from '../../redux/searchSelectors';
import {selectSearchCenter} from '../../redux/searchSlice';
import {selectUnit} from '../../redux/settingsSlice';
import type {MapCallout} from '../../services/device/mapView';
import {useCurrentTime} from '../../services/useCurrentTime';
import {CalloutBubble} from './CalloutBubble';

function formatStatus(
  t: TFunction,
  {tone, label, detail}: StatusDescription,
): string {
  return tone === 'success'
    ? t('map.calloutOpen', {detail})
    : joinParts([label, detail]);
}

export function useCallout(
  resource: Resource | undefined,
  markerId: string | undefined,
  onLayout: ViewProps['onLayout'],
): MapCallout | undefined {
  const {t} = useTranslation();
  const timeMs = useCurrentTime();
  const filters = useAppSelector(selectFilters);
  const center = useAppSelector(selectSearchCenter);
  const unit = useAppSelector(selectUnit);
  if (!resource || !markerId) {
    return undefined;
  }

  const {name, audience} = resource;
  const status = describeStatus(t, resource, timeMs, filters);
  const statusText = formatStatus(t, status);
  const distanceText =
    center && formatDistance(getDistanceKm(center, resource), unit);
  const staleHint = formatStaleHint(t, resource, timeMs);
  return {
    markerId,
    accessibilityLabel: joinParts(
      [
        name,
        distanceText,
        statusText,
        staleHint,
        audience && t(`vocabulary.audiences.${audience}`),
      ],
      ', ',
    ),
    content: (
      <CalloutBubble
        key={resource.id}
        resource={resource}
        distanceText={distanceText}
        statusText={statusText}
        statusTone={status.tone}
        staleHint={staleHint}
        onLayout={onLayout}
      />
    ),
  };
}
