import {buildResource} from '../../../test/factories';
import {createI18n} from '../../i18n/createI18n';
import {formatHoursLines, formatHoursNotes} from './hoursFormat';

const i18n = createI18n('en');
const t = i18n.getFixedT('en');
const MORNING = {open: '09:00', close: '11:00'};

describe('formatHoursLines', () => {
  it.each([
    [
      {day: 6, weeksOfMonth: [4, 2]},
      'Saturday (2nd and 4th of the month): 9 AM – 11 AM',
    ],
    [
      {day: 6, weeksOfMonth: [-1]},
      'Saturday (last of the month): 9 AM – 11 AM',
    ],
    [
      {day: 6, months: [1, 2, 7, 11, 12]},
      'Saturday (Jul and Nov–Feb only): 9 AM – 11 AM',
    ],
    [{day: 6, date: '2027-01-23'}, 'Sat, Jan 23: 9 AM – 11 AM'],
    [{day: 6, service: 'breakfast'}, 'Saturday: 9 AM – 11 AM (Breakfast)'],
    [{day: 0, open: '00:00', close: '24:00'}, 'Sunday: 24 hours'],
  ])('formats %j', (interval, expected) => {
    expect(formatHoursLines(t, [{...MORNING, ...interval}])).toEqual([
      expected,
    ]);
  });

  it('merges only consecutive weekdays', () => {
    const hours = [5, 1, 2, 3].map(day => ({day, ...MORNING}));

    expect(formatHoursLines(t, hours)).toEqual([
      'Monday – Wednesday: 9 AM – 11 AM',
      'Friday: 9 AM – 11 AM',
    ]);
  });

  it('keeps a monthly interval apart from a weekly one on the same weekday', () => {
    const hours = [
      {day: 3, ...MORNING},
      {day: 3, open: '17:00', close: '18:30', weeksOfMonth: [3]},
    ];

    expect(formatHoursLines(t, hours)).toEqual([
      'Wednesday: 9 AM – 11 AM',
      'Wednesday (3rd of the month): 5 PM – 6:30 PM',
    ]);
  });

  it('formats in Spanish', () => {
    const hours = [{day: 6, ...MORNING, weeksOfMonth: [2, 4]}];

    expect(formatHoursLines(i18n.getFixedT('es'), hours)).toEqual([
      'Sábado (2.º y 4.º del mes): 9 a.m. – 11 a.m.',
    ]);
  });
});

describe('formatHoursNotes', () => {
  it('leaves out closures that have ended', () => {
    const closures = [
      {startDate: '2026-12-25', endDate: '2026-12-25'},
      {startDate: '2027-01-18', endDate: '2027-01-20'},
    ];

    expect(
      formatHoursNotes(t, buildResource({closures}), '2027-01-12'),
    ).toEqual(['Closed: Jan 18 – Jan 20, 2027']);
  });

  it('says when every single date has passed', () => {
    const hours = [{day: 2, ...MORNING, date: '2027-01-05'}];

    expect(formatHoursNotes(t, buildResource({hours}), '2027-01-12')).toEqual([
      'No upcoming dates listed',
    ]);
  });
});
