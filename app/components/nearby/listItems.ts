import type {TFunction} from 'i18next';
import type {Resource} from '../../common/resource';
import type {SearchResults} from '../map/useSearchResults';

/** A row of the list. The first row of a section carries its heading. */
export type ListItem = {
  resource: Resource;
  heading?: {title: string; subtitle?: string};
};

export function formatUnknownHoursCount(
  t: TFunction,
  {resources, openingNext, withUnknownHours}: SearchResults,
): string {
  const hasOtherRows = resources.length > 0 || openingNext.length > 0;
  return t(hasOtherRows ? 'nearby.unknownHours' : 'nearby.onlyUnknownHours', {
    count: withUnknownHours.length,
  });
}

function buildSection(
  resources: Resource[],
  heading?: ListItem['heading'],
): ListItem[] {
  return resources.map((resource, index) => ({
    resource,
    heading: index === 0 ? heading : undefined,
  }));
}

export function buildListItems(
  t: TFunction,
  results: SearchResults,
): ListItem[] {
  return [
    ...buildSection(results.resources),
    ...buildSection(results.openingNext, {title: t('nearby.opensNext')}),
    ...buildSection(results.withUnknownHours, {
      title: t('nearby.callToCheck'),
      subtitle: formatUnknownHoursCount(t, results),
    }),
  ];
}
