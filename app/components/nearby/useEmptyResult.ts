import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../common/dateFormat';
import {useAppSelector} from '../../redux/hooks';
import {selectFilters} from '../../redux/searchSelectors';
import {useCurrentDate} from '../../services/useCurrentDate';
import type {IconName} from '../../ui/Icon';
import {useSearchResults} from '../map/useSearchResults';
import {useSearchSpan} from './useSearchSpan';

export type EmptyResult = {icon: IconName; title: string; message?: string};

const ICONS = {
  noSearch: 'search-outline',
  zoomedOut: 'map-outline',
  outsideUs: 'earth-outline',
  offline: 'bookmark-outline',
  noResults: 'basket-outline',
  noMatches: 'options-outline',
  nothingOpen: 'time-outline',
} as const;

/** It says "listed as open", because a resource with unknown hours may be open. */
function formatNothingOpen(
  t: TFunction,
  date: string | undefined,
  today: string,
): string {
  if (!date) {
    return t('nearby.empty.nothingOpen.title');
  }
  return date === today
    ? t('nearby.empty.nothingOpen.titleToday')
    : t('nearby.empty.nothingOpen.titleOnDate', {
        date: formatDate(t, date, 'weekdayMonthDay'),
      });
}

/** Why the search shows no resource. Undefined when it shows some, or is still running. */
export function useEmptyResult(): EmptyResult | undefined {
  const {t} = useTranslation();
  const {status, resources} = useSearchResults();
  const {radiusText: radius, widerSpanKm} = useSearchSpan();
  const {date} = useAppSelector(selectFilters);
  const today = useCurrentDate();

  if (
    resources.length > 0 ||
    status === 'found' ||
    status === 'loading' ||
    status === 'locating'
  ) {
    return undefined;
  }
  const icon = ICONS[status];
  if (status === 'nothingOpen') {
    return {icon, title: formatNothingOpen(t, date, today)};
  }
  const isAtLimit =
    !widerSpanKm && (status === 'noResults' || status === 'noMatches');
  return {
    icon,
    title: t(`nearby.empty.${status}.title`),
    message: t(
      isAtLimit ? 'nearby.empty.atLimit' : `nearby.empty.${status}.message`,
      {radius},
    ),
  };
}
