import type {Resource} from '../../app/common/resource';
import {buildResource, TEST_TIME} from '../../test/factories';

export const LONG_NAME =
  'Greater Miami Valley Interfaith Community Outreach Ministries Emergency Family Food Pantry';

export const pantry = buildResource({
  email: 'hello@eastside-pantry.example',
  website: 'https://www.eastside-pantry.example/hours',
  hours: [
    {day: 2, open: '09:00', close: '13:00'},
    {day: 4, open: '15:00', close: '18:30'},
    {day: 6, open: '09:00', close: '11:00', weeksOfMonth: [2, 4]},
  ],
  services: ['groceries', 'produce', 'baby_supplies'],
  eligibility: 'Anyone. No ID needed.',
  source: {name: 'Sample data', url: 'https://food-bank.example'},
});

export const schoolProgram = buildResource({
  id: 'r_2',
  name: 'Lincoln School Meals',
  type: 'school_program',
  address: {...pantry.address, line1: '85 Park Ave'},
  lat: 39.7748,
  audience: 'kids',
  hours: [1, 2, 3].flatMap(day => [
    {day, open: '07:30', close: '08:30', service: 'breakfast'},
    {day, open: '11:30', close: '13:00', service: 'lunch'},
  ]),
  services: ['breakfast', 'lunch'],
  languages: [],
});

export const closedMealSite = buildResource({
  id: 'r_3',
  name: 'Hilltop Supper Club',
  type: 'meal_site',
  address: {...pantry.address, line1: '7 Summit Rd'},
  lat: 39.7994,
  status: 'closed',
  services: [],
  languages: [],
});

export function buildSavedRecords(
  resources: Resource[],
): Record<string, object> {
  return Object.fromEntries(
    resources.map(snapshot => [
      `saved/${snapshot.id}`,
      {resourceId: snapshot.id, snapshot, savedAt: TEST_TIME},
    ]),
  );
}

/** The settings under which each main screen is captured. */
export const VARIANTS = {
  default: {},
  dark: {theme: 'dark'},
  'spanish 320': {language: 'es', device: 'smallPhone'},
  'large text': {textSize: '200'},
} as const;
