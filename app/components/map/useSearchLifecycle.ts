import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import {onlineManager, useQuery} from '@tanstack/react-query';
import {RECOVERY_INTERVAL_MS} from '../../config/limits';
import {OPEN_NOW_REFRESH_INTERVAL_MS} from '../../config/search';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectFilters,
  selectHasGeocodeFailed,
  selectHasLocationFailed,
} from '../../redux/searchSelectors';
import {searchActions} from '../../redux/searchSlice';
import {
  searchByText,
  searchNearUser,
  startInitialSearch,
} from '../../redux/searchThunks';
import {useDeviceServices} from '../../services/device/useDeviceServices';
import {useCurrentDate} from '../../services/useCurrentDate';
import {useIsWideLayout} from '../../styles/useIsWideLayout';
import {useSearchQueryOptions} from './useSearchQueryOptions';

/** Starts and repeats the searches that need no action by the user. */
export function useSearchLifecycle(): void {
  const isFocused = useIsFocused();
  const isWideLayout = useIsWideLayout();
  useInitialSearch(isFocused);
  useLocationRecovery();
  useGeocodeRecovery();
  useOpenNowRefresh(isFocused || isWideLayout);
  useDateExpiry();
}

/** Waits for focus, because a link to a resource mounts the Map screen behind it. */
function useInitialSearch(isFocused: boolean): void {
  const dispatch = useAppDispatch();
  const hasOpenedMap = useAppSelector(state => state.search.hasOpenedMap);
  useEffect(() => {
    if (isFocused && !hasOpenedMap) {
      dispatch(startInitialSearch());
    }
  }, [dispatch, hasOpenedMap, isFocused]);
}

/** Locates the user on return from the system's settings. It never prompts, because closing the prompt is also a return. */
function useLocationRecovery(): void {
  const dispatch = useAppDispatch();
  const {location} = useDeviceServices();
  const hasFailed = useAppSelector(selectHasLocationFailed);
  useEffect(() => {
    if (!hasFailed) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', async status => {
      if (status !== 'active') {
        return;
      }
      const permission = await location
        .checkPermission()
        .catch(() => 'unavailable');
      if (permission === 'granted') {
        dispatch(searchNearUser({canPrompt: false}));
      }
    });
    return () => subscription.remove();
  }, [dispatch, hasFailed, location]);
}

function useGeocodeRecovery(): void {
  const dispatch = useAppDispatch();
  const failedText = useAppSelector(state =>
    selectHasGeocodeFailed(state) ? state.search.text : undefined,
  );
  useEffect(() => {
    if (!failedText) {
      return undefined;
    }
    const repeatSearch = () =>
      onlineManager.isOnline() && dispatch(searchByText(failedText));
    const timer = setInterval(repeatSearch, RECOVERY_INTERVAL_MS);
    const unsubscribe = onlineManager.subscribe(repeatSearch);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [dispatch, failedText]);
}

/** Finds the resources that have opened since the last reply. */
function useOpenNowRefresh(isVisible: boolean): void {
  const filters = useAppSelector(selectFilters);
  useQuery({
    ...useSearchQueryOptions(filters, isVisible && Boolean(filters.isOpenNow)),
    refetchInterval: OPEN_NOW_REFRESH_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

/** Removes the day filter once its day has passed. */
function useDateExpiry(): void {
  const dispatch = useAppDispatch();
  const today = useCurrentDate();
  const {date} = useAppSelector(selectFilters);
  useEffect(() => {
    if (date && date < today) {
      dispatch(searchActions.dateSelected(undefined));
    }
  }, [date, dispatch, today]);
}
