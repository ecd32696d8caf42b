import type {Coordinates} from '../../common/coordinates';
import {formatDistance, getDistanceKm} from '../../common/distance';
import {useAppSelector} from '../../redux/hooks';
import {selectSearchCenter} from '../../redux/searchSlice';
import {selectUnit} from '../../redux/settingsSlice';

/** The distance from the search center in the user's unit. Undefined before the first search. */
export function useDistanceText(position: Coordinates): string | undefined {
  return useAppSelector(state => {
    const searchCenter = selectSearchCenter(state);
    return (
      searchCenter &&
      formatDistance(getDistanceKm(searchCenter, position), selectUnit(state))
    );
  });
}
