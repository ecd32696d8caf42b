import {
  formatDistance,
  KM_PER_UNIT,
  type DistanceUnit,
} from '../../common/distance';
import {getSpanKm, getWiderSpanKm} from '../../common/search/region';
import {DEFAULT_SPAN_KM, MAX_SEARCH_SPAN_KM} from '../../config/search';
import {useAppSelector} from '../../redux/hooks';
import {selectUnit} from '../../redux/settingsSlice';

/** Half of `spanKm`. From 10 units on it has no decimal, because the searched area is not a circle. */
function formatRadius(spanKm: number, unit: DistanceUnit): string {
  const radius = spanKm / 2 / KM_PER_UNIT[unit];
  return radius < 10
    ? formatDistance(spanKm / 2, unit)
    : `${Math.round(radius)} ${unit}`;
}

/** The size of the current search, and the sizes to which it can be widened. */
export function useSearchSpan() {
  const unit = useAppSelector(selectUnit);
  const region = useAppSelector(state => state.search.search?.region);
  const spanKm = region ? getSpanKm(region) : DEFAULT_SPAN_KM;
  return {
    radiusText: formatRadius(spanKm, unit),
    maxRadiusText: formatRadius(MAX_SEARCH_SPAN_KM, unit),
    /** Undefined when the search cannot be widened. */
    widerSpanKm: region && getWiderSpanKm(region),
  };
}
