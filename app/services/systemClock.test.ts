import {systemClock} from './systemClock';

beforeEach(() => jest.useFakeTimers({now: Date.parse('2027-01-12T15:00:45Z')}));

it('notifies at the start of each minute', () => {
  const tickTimes = [];
  systemClock.subscribe(() =>
    tickTimes.push(new Date(systemClock.getTime()).toISOString()),
  );

  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual([
    '2027-01-12T15:01:00.000Z',
    '2027-01-12T15:02:00.000Z',
  ]);
});

it('stops notifying after unsubscribe', () => {
  const listener = jest.fn();
  systemClock.subscribe(listener)();

  jest.advanceTimersByTime(90_000);

  expect(listener).not.toHaveBeenCalled();
});
