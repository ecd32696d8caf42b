import {useSyncExternalStore, type PropsWithChildren} from 'react';
import {startOfMinute} from 'date-fns/startOfMinute';
import {useDeviceServices} from '../services/device/useDeviceServices';
import {CurrentTimeContext} from '../services/useCurrentTime';

export function CurrentTimeProvider({children}: PropsWithChildren) {
  const {clock} = useDeviceServices();
  const timeMs = useSyncExternalStore(clock.subscribe, () =>
    startOfMinute(clock.getTime()).getTime(),
  );
  return <CurrentTimeContext value={timeMs}>{children}</CurrentTimeContext>;
}
