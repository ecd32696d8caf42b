import type {Category, Resource} from '../resource';
import {getPrimaryLanguage} from '../resourceFormat';
import {getOpeningStatus} from '../schedule/openingStatus';
import {
  getRemainingIntervals,
  restrictToCategories,
} from '../schedule/scheduleFilters';

/** At most one of the schedule filters, `isOpenNow` and `date`, is set. */
export type Filters = {
  categories: Category[];
  /** A primary language subtag, such as `es`. */
  language?: string;
  isOpenNow?: boolean;
  /** `YYYY-MM-DD`. */
  date?: string;
};

/** The values of the API's `filters` parameter. */
export function serializeFilters({
  categories,
  language,
  isOpenNow,
  date,
}: Filters): string[] {
  return [
    ...(isOpenNow ? ['open_now'] : []),
    ...(date ? [`open_on:${date}`] : []),
    ...categories,
    ...(language ? [`language:${language}`] : []),
  ];
}

export function hasAnyFilter(filters: Filters): boolean {
  return serializeFilters(filters).length > 0;
}

export function hasScheduleFilter({isOpenNow, date}: Filters): boolean {
  return Boolean(isOpenNow || date);
}

export function filterByCategoryAndLanguage(
  resources: readonly Resource[],
  {categories, language}: Filters,
): Resource[] {
  return resources.filter(
    resource =>
      (categories.length === 0 ||
        categories.some(category => resource.categories.includes(category))) &&
      (!language ||
        resource.languages.map(getPrimaryLanguage).includes(language)),
  );
}

/** Returns `resources` itself when no schedule filter is set, so that a clock tick changes nothing. */
export function filterBySchedule(
  resources: Resource[],
  filters: Filters,
  timeMs: number,
): Resource[] {
  if (!hasScheduleFilter(filters)) {
    return resources;
  }
  return resources.filter(resource => {
    const schedule = restrictToCategories(resource, filters.categories);
    return filters.date
      ? getRemainingIntervals(schedule, filters.date, timeMs).length > 0
      : getOpeningStatus(schedule, timeMs).kind === 'open';
  });
}
