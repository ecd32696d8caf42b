import {buildResource, TEST_TIME} from '../../../test/factories';
import {createI18n} from '../../i18n/createI18n';
import {describeStatus} from './statusFormat';

const t = createI18n('en').getFixedT('en');

function describeResource(overrides, scope) {
  const {label, detail} = describeStatus(
    t,
    buildResource(overrides),
    Date.parse(TEST_TIME),
    scope,
  );
  return [label, detail];
}

it.each([
  [{day: 2, open: '09:00', close: '13:00'}, 'Open now', 'until 1 PM'],
  [{day: 2, open: '09:00', close: '10:30'}, 'Closes soon', '10:30 AM'],
  [{day: 2, open: '09:00', close: '24:00'}, 'Open now', 'until 12 AM'],
  [{day: 2, open: '11:30', close: '13:00'}, 'Closed', 'Opens 11:30 AM'],
  [{day: 1, open: '09:00', close: '13:00'}, 'Closed', 'Opens Mon 9 AM'],
  [
    {day: 2, open: '08:00', close: '09:00'},
    'Closed',
    'Next: Tue, Jan 19, 8 AM',
  ],
  [
    {day: 6, open: '09:00', close: '11:00', weeksOfMonth: [4]},
    'Closed',
    'Next: Sat, Jan 23, 9 AM',
  ],
])('describes %j on Tuesday 10:00 as "%s %s"', (interval, label, detail) => {
  expect(describeResource({hours: [interval]})).toEqual([label, detail]);
});

it('shows hoursNote and no badge when hours are empty', () => {
  expect(describeResource({hours: [], hoursNote: 'Call ahead'})).toEqual([
    undefined,
    'Call ahead',
  ]);
});

it('says "Hours not listed" when there is neither hours nor hoursNote', () => {
  expect(describeResource({hours: []})).toEqual([
    undefined,
    'Hours not listed',
  ]);
});

it('never calls a closed resource open', () => {
  expect(describeResource({status: 'closed'})).toEqual([
    'Reported closed',
    undefined,
  ]);
});

it('ignores a groceries interval under the meals filter', () => {
  const hours = [
    {day: 2, open: '09:00', close: '13:00', service: 'groceries'},
    {day: 2, open: '17:00', close: '18:00', service: 'dinner'},
  ];

  expect(describeResource({hours}, {categories: ['meals']})).toEqual([
    'Closed',
    'Opens 5 PM',
  ]);
});

it('shows the hours of the picked date', () => {
  const hours = [{day: 6, open: '09:00', close: '11:00'}];

  expect(describeResource({hours}, {date: '2027-01-16'})).toEqual([
    'Saturday',
    '9 AM – 11 AM',
  ]);
});

it('leaves out the intervals of today that have ended', () => {
  const hours = [
    {day: 2, open: '07:00', close: '08:00'},
    {day: 2, open: '12:00', close: '13:00'},
  ];

  expect(describeResource({hours}, {date: '2027-01-12'})).toEqual([
    'Today',
    '12 PM – 1 PM',
  ]);
});
