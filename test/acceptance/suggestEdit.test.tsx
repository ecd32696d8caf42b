import {TextInput} from 'react-native';
import {screen} from '@testing-library/react-native';
import {buildResource} from '../factories';
import {pressControl, renderApp} from '../renderApp';
import {
  EDIT_PATH,
  fillField,
  SUBMIT_ROUTE,
  submitForm,
  submitStreet,
} from '../suggestionHelpers';

function renderForm(resourceOverrides = {}) {
  return renderApp({
    path: EDIT_PATH,
    resources: [buildResource(resourceOverrides)],
  });
}

function getSentBody(api) {
  return api.getRequests(SUBMIT_ROUTE)[0]?.body;
}

function getFocusedInputLabel() {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props[
    'aria-label'
  ];
}

describe('validation', () => {
  it('acceptance check 8: a 4-digit ZIP code shows a field error and sends nothing', async () => {
    const {api} = await renderForm();

    await fillField('ZIP code', '4540');
    await submitForm();

    expect(screen.getByText('Use 5 digits')).toBeOnTheScreen();
    expect(api.getRequests(SUBMIT_ROUTE)).toEqual([]);
  });

  it('expands the section of the first error and focuses its field', async () => {
    await renderForm();
    await pressControl(/^Contact/);
    await fillField('Website', 'ftp://example.org');
    await fillField('E-mail', 'pantry@');
    await pressControl(/^Contact/);

    await submitForm();

    expect(screen.getByText(/name@example.org/)).toBeOnTheScreen();
    expect(getFocusedInputLabel()).toBe('E-mail');
  });

  it('announces the invalid fields', async () => {
    const {services} = await renderForm();
    await fillField('Name', ' ');
    await fillField('ZIP code', '4540');

    await submitForm();

    expect(services.announceMessage).toHaveBeenCalledWith(
      'Please check: Name and ZIP code',
    );
  });

  it('requires a change, a flag or a note', async () => {
    const {api} = await renderForm();
    await fillField('Note (optional)', '  ');

    await submitForm();

    expect(screen.getByText('Nothing to send yet')).toBeOnTheScreen();
    expect(api.getRequests(SUBMIT_ROUTE)).toEqual([]);
  });

  it('counts a note past 1,000 characters and does not send it', async () => {
    const {api} = await renderForm();
    await fillField('Note (optional)', 'a'.repeat(1001));

    await submitForm();

    expect(screen.getByText('1001 of 1000')).toBeOnTheScreen();
    expect(getFocusedInputLabel()).toBe('Note (optional)');
    expect(api.getRequests(SUBMIT_ROUTE)).toEqual([]);
  });
});

describe('sending', () => {
  it('leads to the confirmation, then back to Resource detail', async () => {
    await renderApp({path: 'site/r_1'});
    await pressControl('Suggest an Edit');

    await submitStreet();
    expect(await screen.findByText('Suggestion sent')).toBeOnTheScreen();
    await pressControl('Done');

    expect(
      screen.getByRole('button', {name: 'Suggest an Edit'}),
    ).toBeOnTheScreen();
  });

  it('opens Resource detail after a form that a link opened', async () => {
    await renderForm();
    await submitStreet();

    await pressControl('Done');

    expect(
      await screen.findByRole('button', {name: 'Suggest an Edit'}),
    ).toBeOnTheScreen();
  });

  it('sends only the changed field of a listing with invalid values', async () => {
    const {api} = await renderForm({
      address: {line1: '', city: '', state: 'OH', zip: ''},
      website: 'example.org',
    });

    await submitStreet('14 Oak St');

    expect(getSentBody(api)).toEqual({
      installId: expect.any(String),
      localId: expect.any(String),
      resourceId: 'r_1',
      changes: {address: {line1: '14 Oak St'}},
      flags: [],
    });
  });

  it('sends the flags and the note', async () => {
    const {api} = await renderForm();
    await pressControl('Not free', 'switch');
    await pressControl('Closed permanently', 'switch');
    await fillField('Note (optional)', ' Moved away. ');

    await submitForm();

    expect(getSentBody(api)).toMatchObject({
      flags: ['closed', 'not_free'],
      note: 'Moved away.',
    });
  });

  it('picks languages and services by name, and keeps the other listed ones', async () => {
    const {api} = await renderForm({
      languages: ['es-MX'],
      services: ['groceries', 'Pet food'],
    });
    await pressControl(/^Food and languages/);
    await pressControl('Groceries', 'checkbox');
    await pressControl('Lunch', 'checkbox');
    await pressControl('More languages');
    await pressControl('Arabic', 'checkbox');
    await pressControl('Close');

    await submitForm();

    expect(getSentBody(api).changes).toEqual({
      languages: ['es-MX', 'ar'],
      services: ['Pet food', 'lunch'],
    });
  });

  it('clears the audience and the season', async () => {
    const {api} = await renderForm({
      audience: 'seniors',
      season: {startDate: '2027-06-01', endDate: '2027-08-15'},
    });
    await pressControl(/^Who can come/);
    await pressControl('Everyone', 'radio');
    await pressControl(/^Season and closed days/);
    await pressControl(/^Remove/);

    await submitForm();

    expect(getSentBody(api).changes).toEqual({audience: null, season: null});
  });

  it('adds a closure', async () => {
    const {api} = await renderForm();
    await pressControl(/^Season and closed days/);
    await pressControl('Add closed days');
    await fillField('First day', '2027-02-01');
    await fillField('Last day', '2027-02-07');

    await submitForm();

    expect(getSentBody(api).changes).toEqual({
      closures: [{startDate: '2027-02-01', endDate: '2027-02-07'}],
    });
  });
});

describe('hours editor', () => {
  async function openInterval() {
    await pressControl(/^Hours/);
    await pressControl(/9 AM – 1 PM/);
  }

  it('refuses a close before open', async () => {
    const {api} = await renderForm();
    await openInterval();
    await fillField('Closes', '02:00');

    await submitForm();

    expect(screen.getByText(/Pick a later closing time/)).toBeOnTheScreen();
    expect(api.getRequests(SUBMIT_ROUTE)).toEqual([]);
  });

  it('accepts a close before open with the overnight switch', async () => {
    const {api} = await renderForm();
    await openInterval();
    await fillField('Closes', '02:00');
    await pressControl(/^Overnight/, 'switch');

    await submitForm();

    expect(getSentBody(api).changes.hours).toEqual([
      {day: 2, open: '09:00', close: '02:00'},
    ]);
  });

  it('sends a midnight close as 24:00', async () => {
    const {api} = await renderForm();
    await openInterval();
    await fillField('Closes', '00:00');

    await submitForm();

    expect(getSentBody(api).changes.hours).toEqual([
      {day: 2, open: '09:00', close: '24:00'},
    ]);
  });

  it('adds a second interval on chosen weeks of the month', async () => {
    const {api} = await renderForm();
    await pressControl(/^Hours/);
    await pressControl('Add hours: Tuesday');
    await fillField('Opens', '17:00');
    await fillField('Closes', '19:00');
    await pressControl('Last', 'checkbox');
    await pressControl('2nd', 'checkbox');

    await submitForm();

    expect(getSentBody(api).changes.hours).toEqual([
      {day: 2, open: '09:00', close: '13:00'},
      {day: 2, open: '17:00', close: '19:00', weeksOfMonth: [2, -1]},
    ]);
  });

  it('keeps the schedule fields that it does not edit', async () => {
    const lunch = {
      day: 2,
      open: '09:00',
      close: '13:00',
      months: [6, 7],
      service: 'lunch',
    };
    const singleDate = {
      day: 6,
      open: '10:00',
      close: '11:00',
      date: '2027-01-23',
    };
    const {api} = await renderForm({hours: [lunch, singleDate]});
    await openInterval();
    await fillField('Opens', '11:30');

    await submitForm();

    expect(getSentBody(api).changes).toEqual({
      hours: [{...lunch, open: '11:30'}, singleDate],
    });
  });

  it('removes an interval', async () => {
    const {api} = await renderForm();
    await openInterval();
    await pressControl(/^Remove/);

    await submitForm();

    expect(getSentBody(api).changes).toEqual({hours: []});
  });
});

describe('leaving', () => {
  it('does not ask when nothing changed', async () => {
    await renderForm();
    await pressControl(/^Hours/);

    await pressControl('Back');

    expect(screen.queryByLabelText('Street')).toBeNull();
  });

  it.each(['Street', 'Note (optional)'])(
    'asks when %s changed, and keeps the text on cancel',
    async label => {
      await renderForm();
      await fillField(label, 'Changed text');

      await pressControl('Back');
      await pressControl('Keep editing');

      expect(screen.getByLabelText(label)).toHaveDisplayValue('Changed text');
    },
  );

  it('closes the form when the user discards the changes', async () => {
    await renderForm();
    await fillField('Street', '14 Oak St');

    await pressControl('Back');
    await pressControl('Discard changes');

    expect(screen.queryByLabelText('Street')).toBeNull();
  });

  it('has the browser confirm an unload until the changes are sent', async () => {
    const unsubscribe = jest.fn();
    await renderApp({
      path: EDIT_PATH,
      serviceOverrides: {confirmBeforeUnload: () => unsubscribe},
    });
    await fillField('Street', '14 Oak St');
    expect(unsubscribe).not.toHaveBeenCalled();

    await submitForm();

    expect(unsubscribe).toHaveBeenCalled();
  });
});

describe('adding a missing site', () => {
  it('requires a name, a full address and a type', async () => {
    const {services} = await renderApp({path: 'more/add-site'});

    await submitForm();

    expect(services.announceMessage).toHaveBeenCalledWith(
      'Please check: Name, Street, City, State, ZIP code and Kind of site',
    );
  });

  it('sends a suggestion without a resourceId', async () => {
    const {api} = await renderApp({path: 'more'});
    await pressControl('Add a missing site');
    await fillField('Name', 'Maple Street Fridge');
    await fillField('City', 'Dayton');
    await fillField('State', 'oh');
    await fillField('ZIP code', '45402');
    await pressControl('Other', 'radio');

    await submitStreet('3 Maple St');

    expect(getSentBody(api)).toEqual({
      installId: expect.any(String),
      localId: expect.any(String),
      changes: {
        name: 'Maple Street Fridge',
        type: 'other',
        address: {
          line1: '3 Maple St',
          city: 'Dayton',
          state: 'OH',
          zip: '45402',
        },
      },
      flags: [],
    });
  });
});
