import {OPENS_NEXT_COUNT} from '../../config/search';
import type {Coordinates} from '../coordinates';
import {getDistanceKm} from '../distance';
import type {Category, Resource} from '../resource';
import {getPrimaryLanguage} from '../resourceFormat';
import {countMinutesBetween, getOpeningStatus} from '../schedule/openingStatus';
import {restrictToCategories} from '../schedule/scheduleFilters';

/** The server sorts from the rounded center, which can disagree with the distances shown. */
export function sortByDistance(
  resources: readonly Resource[],
  center: Coordinates,
): Resource[] {
  return resources
    .map(resource => ({resource, distanceKm: getDistanceKm(center, resource)}))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({resource}) => resource);
}

/** The closed resources that open soonest. Equal times keep the order of `resources`. */
export function listOpeningNext(
  resources: readonly Resource[],
  categories: readonly Category[],
  timeMs: number,
): Resource[] {
  return resources
    .flatMap(resource => {
      const status = getOpeningStatus(
        restrictToCategories(resource, categories),
        timeMs,
      );
      return status.kind === 'closed' && status.nextOpening
        ? {
            resource,
            waitMinutes: countMinutesBetween(status.now, status.nextOpening),
          }
        : [];
    })
    .sort((first, second) => first.waitMinutes - second.waitMinutes)
    .slice(0, OPENS_NEXT_COUNT)
    .map(({resource}) => resource);
}

export function listWithUnknownHours(
  resources: readonly Resource[],
  categories: readonly Category[],
): Resource[] {
  return resources.filter(
    resource => restrictToCategories(resource, categories).hours.length === 0,
  );
}

/** The number of resources by primary language, most frequent first. */
export function countLanguages(
  resources: readonly Resource[],
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const {languages} of resources) {
    for (const language of new Set(languages.map(getPrimaryLanguage))) {
      counts.set(language, (counts.get(language) ?? 0) + 1);
    }
  }
  return new Map([...counts].sort(([, first], [, second]) => second - first));
}
