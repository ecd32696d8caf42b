import {screen} from '@testing-library/react-native';
import {
  RECOVERY_INTERVAL_MS,
  REQUEST_TIMEOUT_MS,
} from '../../app/config/limits';
import {buildResource, TEST_TIME} from '../factories';
import {buildErrorReply} from '../fakeApi/fakeRoute';
import {
  advanceTimers,
  buildSavedEntries,
  pressControl,
  renderApp,
} from '../renderApp';
import {buildSuggestion} from '../suggestionFactories';
import {
  buildSuggestionEntries,
  EDIT_PATH,
  fillField,
  LIST_PATH,
  readStoredStates,
  SUBMIT_ROUTE,
  submitForm,
  submitStreet,
} from '../suggestionHelpers';

const LOST_REPLY = {delayMs: REQUEST_TIMEOUT_MS};
const SLOW_REPLY = {delayMs: 3_000};
const RATE_LIMITED = {reply: buildErrorReply(429, 'rate_limited')};
const INVALID_STREET = {
  reply: buildErrorReply(400, 'invalid_request', [
    {path: 'changes.address.line1', code: 'invalid', message: ''},
  ]),
};

function renderOfflineDraft(path = LIST_PATH) {
  return renderApp({
    path,
    isOnline: false,
    storedEntries: buildSuggestionEntries(buildSuggestion()),
  });
}

/** The server stores the draft, but the app sees a timeout. */
async function renderDraftWithLostReply() {
  const device = await renderOfflineDraft();
  device.api.setFault(SUBMIT_ROUTE, LOST_REPLY);
  await device.setOnline(true);
  await advanceTimers(REQUEST_TIMEOUT_MS);
  device.api.clearFaults();
  return device;
}

function listServerSuggestions(api) {
  return api.suggestions.records.map(
    ({changes, state}) => `${changes.address.line1}: ${state}`,
  );
}

describe('offline', () => {
  it('acceptance check 9: a suggestion is stored as a draft, then sent on reconnection', async () => {
    const {api, setOnline, storedEntries} = await renderApp({
      path: EDIT_PATH,
      isOnline: false,
      storedEntries: buildSavedEntries(buildResource()),
    });

    await submitStreet();
    expect(await screen.findByText('Saved to send later')).toBeOnTheScreen();
    expect(readStoredStates(storedEntries)).toEqual(['draft']);
    await pressControl('See my suggestions');
    await setOnline(true);

    expect(await screen.findByText('In review')).toBeOnTheScreen();
    expect(readStoredStates(storedEntries)).toEqual(['pending']);
    expect(listServerSuggestions(api)).toEqual(['14 Oak St: pending']);
  });

  it('does not send a draft until its form closes', async () => {
    const {api, setOnline} = await renderOfflineDraft();
    await pressControl(/^Edit/);

    await setOnline(true);
    await advanceTimers(RECOVERY_INTERVAL_MS);
    expect(api.getRequests(SUBMIT_ROUTE)).toEqual([]);
    await pressControl('Back');

    expect(listServerSuggestions(api)).toEqual(['14 Oak St: pending']);
  });
});

describe('an interrupted send', () => {
  it('waits for the storage write before the request', async () => {
    const {api, services} = await renderApp({path: EDIT_PATH});
    services.storage.setItem.mockReturnValue(new Promise(() => {}));

    await submitStreet();

    expect(api.getRequests(SUBMIT_ROUTE)).toEqual([]);
  });

  it('is delivered once when the app is killed while sending', async () => {
    const {api, services, storedEntries} = await renderApp({path: EDIT_PATH});
    api.setFault(SUBMIT_ROUTE, LOST_REPLY);
    await submitStreet();
    expect(readStoredStates(storedEntries)).toEqual(['sending']);
    screen.unmount();
    api.clearFaults();

    await renderApp({
      path: LIST_PATH,
      storedEntries: new Map(storedEntries),
      serviceOverrides: {api: services.api},
    });

    expect(await screen.findByText('In review')).toBeOnTheScreen();
    expect(listServerSuggestions(api)).toEqual(['14 Oak St: pending']);
  });

  it('is delivered once when the server stores it but the reply times out', async () => {
    const {api} = await renderDraftWithLostReply();
    expect(screen.getByText('Draft')).toBeOnTheScreen();

    await advanceTimers(RECOVERY_INTERVAL_MS);

    expect(await screen.findByText('In review')).toBeOnTheScreen();
    expect(listServerSuggestions(api)).toEqual(['14 Oak St: pending']);
  });

  it('is replaced on the server when the user edits that draft and sends again', async () => {
    const {api} = await renderDraftWithLostReply();

    await pressControl(/^Edit/);
    await submitStreet('16 Oak St');

    expect(listServerSuggestions(api)).toEqual(['16 Oak St: pending']);
  });

  it('is sent under a new localId when it was reviewed before the edit', async () => {
    const {api, storedEntries} = await renderDraftWithLostReply();
    api.suggestions.reviewSuggestion('s_1', 'rejected');

    await pressControl(/^Edit/);
    await submitStreet('16 Oak St');

    expect(listServerSuggestions(api)).toEqual([
      '14 Oak St: rejected',
      '16 Oak St: pending',
    ]);
    expect(readStoredStates(storedEntries)).toEqual(['pending']);
  });

  it('is withdrawn from the server when the user deletes that draft', async () => {
    const {api} = await renderDraftWithLostReply();

    await pressControl(/^Delete/);
    await pressControl('Delete draft');

    expect(listServerSuggestions(api)).toEqual(['14 Oak St: withdrawn']);
  });

  it('makes one request when the connection flaps during a resend', async () => {
    const {api, setOnline} = await renderOfflineDraft();
    api.setFault(SUBMIT_ROUTE, SLOW_REPLY);

    for (const isOnline of [true, false, true, false, true]) {
      await setOnline(isOnline);
      await advanceTimers(100);
    }
    await advanceTimers(2 * RECOVERY_INTERVAL_MS);

    expect(screen.getByText('In review')).toBeOnTheScreen();
    expect(api.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
  });

  it.each([
    ['a network error', {isNetworkError: true}],
    ['a 503', {reply: buildErrorReply(503, 'database_busy')}],
  ])(
    'is retried after %s when the server returns while the device stayed online',
    async (_name, fault) => {
      const {api} = await renderApp({path: EDIT_PATH});
      api.setFault(SUBMIT_ROUTE, fault);
      await submitStreet();
      await advanceTimers(2 * RECOVERY_INTERVAL_MS);
      expect(screen.getByText('Saved to send later')).toBeOnTheScreen();

      api.clearFaults();
      await advanceTimers(RECOVERY_INTERVAL_MS);

      expect(screen.getByText('Suggestion sent')).toBeOnTheScreen();
      expect(listServerSuggestions(api)).toEqual(['14 Oak St: pending']);
    },
  );

  it('stores nothing when the reply arrives after the data was cleared', async () => {
    const {api, setOnline, storedEntries} =
      await renderOfflineDraft('more/settings');
    api.setFault(SUBMIT_ROUTE, SLOW_REPLY);
    await setOnline(true);
    await pressControl('Clear all my data');
    expect(readStoredStates(storedEntries)).toEqual(['sending']);

    await pressControl('Clear everything');
    await advanceTimers(SLOW_REPLY.delayMs);

    expect(readStoredStates(storedEntries)).toEqual([]);
  });
});

describe('a refusal', () => {
  it.each([
    [400, INVALID_STREET, 'Please check this'],
    [429, RATE_LIMITED, /try tomorrow/],
  ])(
    'with status %i is explained in the form and keeps the draft',
    async (_status, fault, expectedText) => {
      const {api, storedEntries} = await renderApp({path: EDIT_PATH});
      api.setFault(SUBMIT_ROUTE, fault);

      await submitStreet();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(readStoredStates(storedEntries)).toEqual(['draft']);
    },
  );

  it.each([
    [400, INVALID_STREET],
    [429, RATE_LIMITED],
  ])('with status %i is not resent', async (_status, fault) => {
    const {api, setOnline} = await renderOfflineDraft();
    api.setFault(SUBMIT_ROUTE, fault);

    for (const isOnline of [true, false, true]) {
      await setOnline(isOnline);
      await advanceTimers(2 * RECOVERY_INTERVAL_MS);
    }

    expect(api.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
  });

  it('lets the user leave the form without a prompt, because the draft is saved', async () => {
    const {api} = await renderApp({path: EDIT_PATH});
    api.setFault(SUBMIT_ROUTE, RATE_LIMITED);
    await submitStreet();

    await pressControl('See my suggestions');

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });

  it('leaves one suggestion when the user corrects the field and sends again', async () => {
    const {api, storedEntries} = await renderApp({path: EDIT_PATH});
    api.setFault(SUBMIT_ROUTE, INVALID_STREET);
    await submitStreet();
    api.clearFaults();

    await submitStreet('16 Oak St');

    expect(readStoredStates(storedEntries)).toEqual(['pending']);
  });

  it('shows the field errors of a background send until the field changes', async () => {
    const {api, setOnline} = await renderOfflineDraft();
    api.setFault(SUBMIT_ROUTE, INVALID_STREET);
    await setOnline(true);
    await screen.findByText('Something needs fixing');

    await pressControl(/^Edit/);
    expect(screen.getByText('Please check this')).toBeOnTheScreen();
    await fillField('Street', '16 Oak St');

    expect(screen.queryByText('Please check this')).toBeNull();
  });

  it('stops saying "try tomorrow" after a day', async () => {
    const draft = buildSuggestion({
      sendStartedAt: TEST_TIME,
      failure: {reason: 'rateLimited'},
    });
    const {setTime} = await renderApp({
      path: LIST_PATH,
      storedEntries: buildSuggestionEntries(draft),
    });

    await setTime('2027-01-13T10:00:00-05:00');

    expect(screen.getByText('Ready to send')).toBeOnTheScreen();
  });
});

describe('a failed storage write', () => {
  it.each([true, false])(
    'keeps the form open and sends nothing when isOnline is %s',
    async isOnline => {
      const {api, services, setOnline} = await renderApp({path: EDIT_PATH});
      await fillField('Street', '14 Oak St');
      await setOnline(isOnline);
      services.storage.setItem.mockRejectedValue(new Error('Disk full'));

      await submitForm();
      expect(screen.getByText('Not saved or sent')).toBeOnTheScreen();
      await pressControl('OK');
      await pressControl('Back');

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
      expect(api.getRequests(SUBMIT_ROUTE)).toEqual([]);
    },
  );
});
