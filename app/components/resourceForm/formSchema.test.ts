import {buildResource} from '../../../test/factories';
import {createFormSchema} from './formSchema';
import {toFormValues} from './formValues';
import {findFieldInPath, mergeChanges} from './resourceFields';

const resource = buildResource({
  email: 'hello@pantry.example',
  website: 'https://pantry.example',
  hoursNote: 'Ring the bell.',
  eligibility: 'No ID needed.',
  audience: 'seniors',
  season: {startDate: '2027-06-01', endDate: '2027-08-15'},
  closures: [{startDate: '2027-07-04', endDate: '2027-07-04'}],
});

function parseValues(values, original = resource) {
  return createFormSchema(original).safeParse({
    ...toFormValues(original),
    ...values,
  });
}

function buildHours(open, close, isOvernight = false) {
  return [{day: 1, open, close, isOvernight, weeksOfMonth: []}];
}

describe('changes', () => {
  it.each([
    {},
    {name: ' Eastside Pantry '},
    {state: 'oh'},
    {phone: '937.555.0123'},
    {languages: ['es', 'en']},
  ])('finds none in %j', values => {
    expect(parseValues(values).data).toStrictEqual({});
  });

  it.each([
    [{zip: ' 45403'}, {address: {zip: '45403'}}],
    [{state: 'pr'}, {address: {state: 'PR'}}],
    [{phone: '1 (937) 555-0199'}, {phone: '+19375550199'}],
    [{type: 'mobile'}, {type: 'mobile'}],
    [{services: []}, {services: []}],
    [
      {hours: buildHours('22:00', '02:00', true)},
      {hours: [{day: 1, open: '22:00', close: '02:00'}]},
    ],
  ])('converts %j', (values, expectedChanges) => {
    expect(parseValues(values).data).toStrictEqual(expectedChanges);
  });

  it.each([
    ['phone', ''],
    ['email', ' '],
    ['website', ''],
    ['hoursNote', '\n'],
    ['eligibility', ''],
    ['audience', null],
    ['season', null],
    ['closures', []],
  ])('clears %s with null', (name, value) => {
    expect(parseValues({[name]: value}).data).toStrictEqual({[name]: null});
  });

  it('drops a repeated interval', () => {
    const hours = buildHours('09:00', '10:00');

    expect(parseValues({hours: [...hours, ...hours]}).data.hours).toHaveLength(
      1,
    );
  });

  it('are the same after a draft is reopened', () => {
    const changes = {
      address: {city: 'Kettering'},
      phone: '+19375550199',
      email: null,
      season: null,
      closures: null,
      hours: [
        {
          day: 5,
          open: '22:00',
          close: '01:00',
          weeksOfMonth: [1, -1],
          months: [6],
        },
      ],
    };

    expect(
      parseValues(toFormValues(mergeChanges(resource, changes))).data,
    ).toStrictEqual(changes);
  });
});

describe('errors', () => {
  it.each([
    ['name', '', 'required'],
    ['name', 'a'.repeat(201), 'too_long'],
    ['zip', '', 'required'],
    ['zip', '4540', 'invalid_zip'],
    ['state', 'ZZ', 'invalid_state'],
    ['phone', '555-0123', 'invalid_phone'],
    ['email', 'pantry.example', 'invalid_email'],
    ['website', 'pantry.example', 'invalid_website'],
    ['hours', buildHours('13:00', '09:00'), 'invalid_hours'],
    ['hours', buildHours('09:00', '09:00', true), 'invalid_hours'],
    ['hours', buildHours('09:00', '13:00', true), 'invalid_hours'],
    [
      'season',
      {startDate: '2027-06-02', endDate: '2027-06-01'},
      'invalid_date_range',
    ],
  ])('refuses the %s %j', (name, value, expectedCode) => {
    expect(parseValues({[name]: value}).error.issues[0]).toMatchObject({
      path: [name],
      message: expectedCode,
    });
  });

  it('ignores the invalid values of untouched fields', () => {
    const original = buildResource({
      address: {line1: '', city: '', state: '', zip: '123'},
      phone: '211',
      hours: [{day: 1, open: '09:00', close: '09:00'}],
    });

    expect(parseValues({name: 'New name'}, original).data).toStrictEqual({
      name: 'New name',
    });
  });

  it.each([
    ['changes.address.zip', 'zip'],
    ['changes.hours.2.close', 'hours'],
    ['changes.hoursNote', 'hoursNote'],
    ['resourceId', undefined],
  ])('maps the server path %s to the field %s', (path, expectedName) => {
    expect(findFieldInPath(path)).toBe(expectedName);
  });
});
