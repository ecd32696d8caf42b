import {LRUCache} from 'lru-cache';
import {readSchedule} from './parse-hours.js';
import type {Schedule} from './rules.js';
import {haveSameWeekdays} from './slots.js';
import {tokenizeText} from './tokenize.js';
import {assertReadable} from './unreadable-hours.js';

/** The rows of a file repeat the same days and times many times over. */
const scheduleCache = new LRUCache<string, Schedule>({max: 10_000});

function assertSameDays(days: string, {slots}: Schedule): void {
  const listedDays = readSchedule(`${days} 24 hours`);
  assertReadable(
    !listedDays.season &&
      listedDays.closures.length === 0 &&
      listedDays.slots.every(
        ({weeksOfMonth, months, date}) => !weeksOfMonth && !months && !date,
      ) &&
      haveSameWeekdays(listedDays.slots, slots),
    'The days cell and the times cell disagree',
  );
}

function combineCells(days: string, times: string): Schedule {
  const timeTokens = tokenizeText(times);
  if (timeTokens.some(({kind}) => kind === 'days')) {
    const schedule = readSchedule(times);
    assertSameDays(days, schedule);
    return schedule;
  }
  // "Mon, Wed" with "9-11, 1-3" may be one range for each day.
  const rangeCount = timeTokens.filter(
    ({kind}) => kind === 'clockRange',
  ).length;
  assertReadable(
    rangeCount < 2 || !/[,&/]| and /.test(days),
    'Ranges may pair with days',
  );
  return readSchedule(`${days}: ${times}`);
}

/** Reads `times` on `days`. Either may be empty, and `times` may name its own days. */
export function readDaysAndTimes(days: string, times: string): Schedule {
  const cacheKey = JSON.stringify([days, times]);
  const schedule =
    scheduleCache.get(cacheKey) ??
    (days
      ? combineCells(days.replace(/[;|\n]/g, ','), times)
      : readSchedule(times));
  scheduleCache.set(cacheKey, schedule);
  return schedule;
}
