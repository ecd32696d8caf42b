import {buildResource, DAYTON} from '../../factories';

const address = {city: 'Dayton', state: 'OH', zip: '45402'};

/** Nearest to `DAYTON` first. At `TEST_TIME` only the pantry and the overnight kitchen are open. */
export const TEST_RESOURCES = {
  pantry: buildResource({
    email: 'hello@example.org',
    website: 'https://example.org/pantry',
    eligibility: 'Anyone. No ID needed.',
    hoursNote: 'Use the side door',
  }),
  kitchen: buildResource({
    id: 'r_2',
    name: 'Night Owl Kitchen',
    type: 'meal_site',
    address: {...address, line1: '230 Mill St'},
    lat: DAYTON.lat,
    lng: DAYTON.lng - 0.013,
    phone: '+19375550145',
    hours: [{day: 1, open: '22:00', close: '11:00'}],
    services: ['meals'],
  }),
  school: buildResource({
    id: 'r_3',
    name: 'Lincoln School Meals',
    type: 'school_program',
    address: {...address, line1: '85 Park Ave'},
    lat: DAYTON.lat - 0.013,
    lng: DAYTON.lng + 0.008,
    phone: undefined,
    hours: [{day: 2, open: '11:30', close: '13:00'}],
    services: ['kids_meals'],
    audience: 'kids',
  }),
  truck: buildResource({
    id: 'r_4',
    name: 'Fresh Route Truck',
    type: 'mobile',
    address: {...address, line1: '900 Grand Ave', zip: '45410'},
    lat: DAYTON.lat - 0.008,
    lng: DAYTON.lng + 0.021,
    phone: '+19375550167',
    hours: [],
  }),
};
