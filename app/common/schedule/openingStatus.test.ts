import cases from '../../../test/cases/openingStatus.json';
import {getOpeningStatus} from './openingStatus';

function getStatusAt(localTime, schedule) {
  return getOpeningStatus(
    {timeZone: 'America/New_York', ...schedule},
    Date.parse(`${localTime}-05:00`),
  );
}

const TUESDAY_MORNING = {day: 2, open: '09:00', close: '13:00'};

describe('model-labelled cases', () => {
  it.each(cases)(
    '$name',
    ({referenceTime, expectedStatus, expectedNextOpening, ...schedule}) => {
      const {kind, nextOpening} = getOpeningStatus(
        schedule,
        Date.parse(referenceTime),
      );

      expect(kind).toBe(expectedStatus);
      expect(nextOpening && `${nextOpening.date}T${nextOpening.time}`).toBe(
        expectedNextOpening,
      );
    },
  );
});

it.each([
  ['12:29', false],
  ['12:30', true],
  ['12:59', true],
])('at %s, isClosingSoon is %s for a 13:00 close', (time, isClosingSoon) => {
  expect(
    getStatusAt(`2027-01-12T${time}`, {hours: [TUESDAY_MORNING]}),
  ).toMatchObject({kind: 'open', isClosingSoon});
});

it('closes at the end of the last touching interval', () => {
  const hours = [TUESDAY_MORNING, {day: 2, open: '13:00', close: '15:00'}];

  expect(getStatusAt('2027-01-12T12:45', {hours})).toMatchObject({
    closesAt: {time: '15:00'},
    isClosingSoon: false,
  });
});

it('closes an overnight interval on the next date', () => {
  const hours = [{day: 2, open: '22:00', close: '02:00'}];

  expect(getStatusAt('2027-01-12T23:00', {hours}).closesAt).toEqual({
    date: '2027-01-13',
    time: '02:00',
  });
});

it('has no closing time when every day is open all day', () => {
  const hours = [0, 1, 2, 3, 4, 5, 6].map(day => ({
    day,
    open: '00:00',
    close: '24:00',
  }));

  expect(getStatusAt('2027-01-12T23:50', {hours})).toMatchObject({
    kind: 'open',
    closesAt: undefined,
    isClosingSoon: false,
  });
});

it('has no next opening after the season ends', () => {
  const schedule = {
    hours: [TUESDAY_MORNING],
    season: {startDate: '2026-06-01', endDate: '2026-08-01'},
  };

  expect(getStatusAt('2027-01-12T10:00', schedule)).toMatchObject({
    reason: 'season',
    nextOpening: undefined,
  });
});

it('stays unknown during a closure when hours are empty', () => {
  const schedule = {
    hours: [],
    closures: [{startDate: '2027-01-12', endDate: '2027-01-12'}],
  };

  expect(getStatusAt('2027-01-12T10:00', schedule).kind).toBe('unknown');
});
