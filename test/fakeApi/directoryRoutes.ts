import {getDistanceKm} from '../../app/common/distance';
import type {Resource} from '../../app/common/resource';
import {getPrimaryLanguage} from '../../app/common/resourceFormat';
import {getUpcomingHours} from '../../app/common/schedule/hoursFormat';
import {getOpeningStatus} from '../../app/common/schedule/openingStatus';
import {
  getRemainingIntervals,
  restrictToCategories,
} from '../../app/common/schedule/scheduleFilters';
import type {GeocodeResult} from '../../app/services/api/apiTypes';
import {buildErrorReply, type FakeRoutes} from './fakeRoute';

export type Directory = {resources: Resource[]; localities: GeocodeResult[]};

function matchesFilters(resource: Resource, filters: string[], timeMs: number) {
  const categories = (['meals', 'groceries', 'kids'] as const).filter(
    category => filters.includes(category),
  );
  const schedule = restrictToCategories(resource, categories);
  return filters.every(filter => {
    const [name, value] = filter.split(':');
    switch (name) {
      case 'open_now':
        return getOpeningStatus(schedule, timeMs).kind === 'open';
      case 'open_on':
        return getRemainingIntervals(schedule, value, timeMs).length > 0;
      case 'language':
        return resource.languages.map(getPrimaryLanguage).includes(value);
      default:
        return categories.some(category =>
          resource.categories.includes(category),
        );
    }
  });
}

/** True once the season, or the last single date, is over. */
function hasEnded(resource: Resource, timeMs: number) {
  const {hours, season} = resource;
  const {kind, now} = getOpeningStatus(resource, timeMs);
  const hasNoDatesLeft =
    hours.length > 0 && getUpcomingHours(hours, now.date).length === 0;
  return (
    kind !== 'open' &&
    (hasNoDatesLeft || (season !== undefined && season.endDate < now.date))
  );
}

function buildLookupReply(data: unknown) {
  return data ? {status: 200, data} : buildErrorReply(404, 'not_found');
}

export function createDirectoryRoutes(directory: Directory): FakeRoutes {
  function findLocalities(text: string) {
    return directory.localities.filter(({label}) =>
      label.toLowerCase().includes(text.toLowerCase()),
    );
  }

  return {
    'GET /resources': ({params}) => {
      const [west, south, east, north] = params.bbox.split(',').map(Number);
      const center = {lat: Number(params.lat), lng: Number(params.lng)};
      const filters = params.filters.split(',').filter(Boolean);
      const timeMs = Date.parse(params.referenceTime);
      const data = directory.resources
        .filter(
          ({status, lat}) =>
            status === 'active' && south <= lat && lat <= north,
        )
        .filter(({lng}) =>
          west <= east
            ? west <= lng && lng <= east
            : west <= lng || lng <= east,
        )
        .filter(resource => !hasEnded(resource, timeMs))
        .filter(resource => matchesFilters(resource, filters, timeMs))
        .sort(
          (first, second) =>
            getDistanceKm(center, first) - getDistanceKm(center, second),
        )
        .slice(0, 500);
      return {status: 200, data};
    },
    'GET /resources/:id': ({params}) =>
      buildLookupReply(directory.resources.find(({id}) => id === params.id)),
    'GET /geocode': ({params}) => buildLookupReply(findLocalities(params.q)[0]),
    'GET /geocode/completions': ({params}) => ({
      status: 200,
      data: findLocalities(params.q).slice(0, 6),
    }),
  };
}
