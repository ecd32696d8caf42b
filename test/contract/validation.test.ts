import {randomUUID} from 'node:crypto';
import {
  FIELD_LIMITS,
  STATE_CODES,
} from '../../app/components/resourceForm/fieldRules';
import {
  AUDIENCES,
  createFormSchema,
  RESOURCE_TYPES,
} from '../../app/components/resourceForm/formSchema';
import {toFormValues} from '../../app/components/resourceForm/formValues';
import {
  findFieldInPath,
  mergeChanges,
} from '../../app/components/resourceForm/resourceFields';
import {vocabulary} from '../../app/i18n/en/vocabulary';
import {getErrorResponse} from '../../app/services/api/apiErrors';
import {buildResource} from '../factories';
import {startRealApi} from './startRealApi';

const LANGUAGE_TAGS = Object.keys(vocabulary.languages);
const ONE_DAY = {startDate: '2027-06-01', endDate: '2027-06-01'};
const REVERSED_RANGE = {startDate: '2027-06-02', endDate: '2027-06-01'};

/** One value at the field's limit, and one past it. */
function buildBoundaryValues(name, buildValue = length => 'a'.repeat(length)) {
  return [FIELD_LIMITS[name], FIELD_LIMITS[name] + 1].map(buildValue);
}

function buildInterval(open, close) {
  return {day: 1, open, close};
}

const valuesByField = {
  name: ['', ' ', 'Despensa San José', ...buildBoundaryValues('name')],
  type: RESOURCE_TYPES,
  line1: ['', ...buildBoundaryValues('line1')],
  city: ['', ...buildBoundaryValues('city')],
  state: ['', 'tx', 'Texas', 'ON', 'AE', 'FM', ...STATE_CODES],
  zip: ['', '00601', ' 45403 ', '4540', '454021', '45402-1234', '4540a'],
  phone: [
    null,
    '937-555-0199',
    '+1 (787) 555-0100',
    '671 555 0100',
    '555-0199',
    '211',
    '416-555-0100',
    '+44 20 7946 0958',
    'none',
  ],
  email: [
    null,
    'a.b+c@example.org',
    'a@example',
    'a b@example.org',
    'a@@example.org',
    ...buildBoundaryValues('email', length =>
      '@example.org'.padStart(length, 'a'),
    ),
  ],
  website: [
    null,
    'http://example.org',
    'HTTPS://example.org:8080/a?b=c#d',
    'https://niños.example',
    'example.org',
    'ftp://example.org',
    'https://',
    'https:///path',
    'https://example.org/a b',
    'https://example.org:port',
    'https://exa<mple.org',
    'https://https://example.org',
    ...buildBoundaryValues('website', length =>
      'https://example.org/'.padEnd(length, 'a'),
    ),
  ],
  hours: [
    [],
    [buildInterval('00:00', '24:00')],
    [buildInterval('22:00', '02:00')],
    [buildInterval('09:00', '09:00')],
    [{...buildInterval('09:00', '10:00'), weeksOfMonth: [1, 2, 3, 4, 5, -1]}],
    ...buildBoundaryValues('hours', length =>
      Array(length).fill(buildInterval('09:00', '10:00')),
    ),
  ],
  hoursNote: [null, ...buildBoundaryValues('hoursNote')],
  season: [null, ONE_DAY, REVERSED_RANGE],
  closures: [
    null,
    [REVERSED_RANGE],
    ...buildBoundaryValues('closures', length => Array(length).fill(ONE_DAY)),
  ],
  languages: [
    [],
    LANGUAGE_TAGS.slice(FIELD_LIMITS.languages),
    ...buildBoundaryValues('languages', length =>
      LANGUAGE_TAGS.slice(0, length),
    ),
  ],
  services: [
    [],
    ...buildBoundaryValues('services', length =>
      Array.from({length}, (_item, index) => `Service ${index}`),
    ),
  ],
  audience: [null, ...AUDIENCES],
  eligibility: [null, ...buildBoundaryValues('eligibility')],
};

let api;
let resource;

beforeAll(async () => {
  api = await startRealApi([buildResource()]);
  [resource] = api.resources;
});
afterAll(() => api?.stopServer());

/** The server's first field error as `<field>: <code>`, or undefined when it stores the suggestion. */
async function findServerError(changes, note = 'A note') {
  try {
    await api.client.submitSuggestion({
      installId: randomUUID(),
      localId: randomUUID(),
      resourceId: resource.id,
      flags: [],
      changes,
      note,
    });
    return undefined;
  } catch (error) {
    const [{path, code}] = getErrorResponse(error).data.fieldErrors;
    return `${findFieldInPath(path) ?? path}: ${code}`;
  }
}

function findFormError(changes) {
  const {error} = createFormSchema(resource).safeParse(
    toFormValues(mergeChanges(resource, changes)),
  );
  return error && `${error.issues[0].path[0]}: ${error.issues[0].message}`;
}

it.each(Object.keys(valuesByField))(
  'the form and the server accept and refuse the same %s values',
  async name => {
    for (const value of valuesByField[name]) {
      const changes =
        name in resource.address ? {address: {[name]: value}} : {[name]: value};

      expect({value, error: findFormError(changes)}).toEqual({
        value,
        error: await findServerError(changes),
      });
    }
  },
);

it('the server has the same note limit as the form', async () => {
  const errors = await Promise.all(
    buildBoundaryValues('note').map(note => findServerError({}, note)),
  );

  expect(errors).toEqual([undefined, 'note: too_long']);
});
