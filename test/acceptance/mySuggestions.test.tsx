import {screen} from '@testing-library/react-native';
import {serializeRecord} from '../../app/services/storage/recordFormat';
import {advanceTimers, pressControl, renderApp} from '../renderApp';
import {buildSuggestion} from '../suggestionFactories';
import {
  buildSuggestionEntries,
  EDIT_PATH,
  LIST_PATH,
  readStoredStates,
  submitStreet,
} from '../suggestionHelpers';

const WITHDRAW_ROUTE = 'POST /suggestions/:serverId/withdraw';
const STATUS_ROUTE = 'GET /suggestions';

/** Ends on the confirmation screen. */
async function renderSentSuggestion() {
  const device = await renderApp({path: EDIT_PATH});
  await submitStreet();
  return device;
}

function renderOfflineList(suggestion) {
  return renderApp({
    path: LIST_PATH,
    isOnline: false,
    storedEntries: buildSuggestionEntries(suggestion),
  });
}

function openList() {
  return pressControl('See my suggestions');
}

async function withdrawSuggestion() {
  await pressControl('Withdraw: Eastside Pantry');
  await pressControl('Withdraw suggestion');
}

describe('withdrawing', () => {
  it('acceptance check 10: a pending suggestion becomes withdrawn and a withdraw call is sent', async () => {
    const {api, storedEntries} = await renderSentSuggestion();
    await openList();

    await withdrawSuggestion();

    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
    expect(readStoredStates(storedEntries)).toEqual(['withdrawn']);
    expect(api.getRequests(WITHDRAW_ROUTE)).toMatchObject([
      {params: {serverId: 's_1'}},
    ]);
  });

  it('explains a withdrawal that came after the review', async () => {
    const {api} = await renderSentSuggestion();
    await openList();
    api.suggestions.reviewSuggestion('s_1', 'accepted');

    await withdrawSuggestion();

    expect(screen.getByText('Too late to withdraw')).toBeOnTheScreen();
    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  });

  it('keeps the suggestion pending when the call fails', async () => {
    const {setOnline} = await renderSentSuggestion();
    await openList();
    await setOnline(false);

    await withdrawSuggestion();

    expect(screen.getByText('We couldn’t withdraw it')).toBeOnTheScreen();
    expect(screen.getByText('In review')).toBeOnTheScreen();
  });

  it('is not undone by a slow refresh', async () => {
    const {api} = await renderSentSuggestion();
    api.setFault(STATUS_ROUTE, {delayMs: 5_000});
    await openList();

    await withdrawSuggestion();
    await advanceTimers(5_000);

    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  it.each([
    ['accepted', 'Accepted'],
    ['rejected', 'Not accepted'],
  ])('shows the state %s on opening', async (state, expectedLabel) => {
    const {api} = await renderSentSuggestion();
    api.suggestions.reviewSuggestion('s_1', state);

    await openList();

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Withdraw/})).toBeNull();
  });

  it('offers a retry after a failure', async () => {
    const {api} = await renderSentSuggestion();
    api.setFault(STATUS_ROUTE, {isNetworkError: true});
    api.suggestions.reviewSuggestion('s_1', 'accepted');
    await openList();
    await screen.findByText('We couldn’t check for updates');
    api.clearFaults();

    await pressControl('Try again');

    expect(screen.getByText('Accepted')).toBeOnTheScreen();
  });

  it('does not send the installId when the list is empty', async () => {
    const {api} = await renderApp({path: LIST_PATH});

    expect(await screen.findByText('No suggestions yet')).toBeOnTheScreen();
    expect(api.getRequests(STATUS_ROUTE)).toEqual([]);
  });
});

describe('a draft', () => {
  it.each([
    [
      {changes: {address: {line1: '14 Oak St'}}},
      'Street: 12 Oak St→ 14 Oak St',
    ],
    [{changes: {phone: null}}, 'Phone: removed (937) 555-0123'],
    [{changes: {languages: ['en', 'es', 'ar']}}, 'Languages: added Arabic'],
    [{flags: ['not_free']}, 'Marked as not free'],
    [{note: 'Use the side door.'}, 'Use the side door.'],
  ])('shows the content %j', async (content, expectedText) => {
    await renderOfflineList(buildSuggestion(content));

    expect(await screen.findByLabelText('Eastside Pantry')).toHaveTextContent(
      expectedText,
      {exact: false},
    );
  });

  it('opens offline with its changes, flags and note', async () => {
    await renderOfflineList(
      buildSuggestion({flags: ['not_free'], note: 'Two dollars.'}),
    );

    await pressControl(/^Edit/);

    expect(screen.getByLabelText('Street')).toHaveDisplayValue('14 Oak St');
    expect(screen.getByRole('switch', {name: 'Not free'})).toBeChecked();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(
      'Two dollars.',
    );
  });

  it('can be sent by hand after a refusal', async () => {
    const draft = buildSuggestion({failure: {reason: 'rateLimited'}});
    await renderApp({
      path: LIST_PATH,
      storedEntries: buildSuggestionEntries(draft),
    });

    await pressControl(/^Send/);

    expect(screen.getByText('In review')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const {storedEntries} = await renderOfflineList(buildSuggestion());

    await pressControl(/^Delete/);
    await pressControl('Delete draft');

    expect(readStoredStates(storedEntries)).toEqual([]);
  });

  it('cannot be opened by a link once it is sent', async () => {
    await renderApp({
      path: `${LIST_PATH}/draft-1/edit`,
      storedEntries: buildSuggestionEntries(
        buildSuggestion({state: 'accepted'}),
      ),
    });

    expect(
      await screen.findByText('It was already sent or deleted.'),
    ).toBeOnTheScreen();
  });

  it('survives a corrupt record beside it', async () => {
    const storedEntries = buildSuggestionEntries(buildSuggestion());
    storedEntries.set(
      'suggestions/corrupt',
      serializeRecord(
        buildSuggestion({localId: 'corrupt', changes: {hours: 7}}),
      ),
    );

    await renderApp({path: LIST_PATH, isOnline: false, storedEntries});

    expect(await screen.findAllByText('Draft')).toHaveLength(1);
  });
});
