import {AppState} from 'react-native';
import {millisecondsInMinute} from 'date-fns/constants';
import type {Clock} from './device/deviceServices';

export const systemClock: Clock = {
  getTime: () => Date.now(),

  subscribe(listener) {
    let timer = scheduleTick();
    function scheduleTick(): ReturnType<typeof setTimeout> {
      const delayMs =
        millisecondsInMinute - (Date.now() % millisecondsInMinute);
      return setTimeout(() => {
        timer = scheduleTick();
        listener();
      }, delayMs);
    }
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', listener);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
