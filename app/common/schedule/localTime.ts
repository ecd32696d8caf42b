import {memoizeByKey} from '../memoizeByKey';

/** A wall-clock moment at a resource: `YYYY-MM-DD` and `HH:MM`. */
export type LocalTime = {date: string; time: string};

/** Every row asks for the same instant, so each converter keeps its last result. */
const getConverter = memoizeByKey((timeZone: string) => {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  let lastResult: {timeMs: number; localTime: LocalTime} | undefined;
  return (timeMs: number) => {
    if (lastResult?.timeMs !== timeMs) {
      const parts = Object.fromEntries(
        formatter.formatToParts(timeMs).map(part => [part.type, part.value]),
      );
      // Hermes on Android reports the first hour of the day as 24.
      const hour = parts.hour === '24' ? '00' : parts.hour;
      const localTime = {
        date: `${parts.year}-${parts.month}-${parts.day}`,
        time: `${hour}:${parts.minute}`,
      };
      lastResult = {timeMs, localTime};
    }
    return lastResult.localTime;
  };
});

export function getLocalTime(timeMs: number, timeZone: string): LocalTime {
  return getConverter(timeZone)(timeMs);
}
