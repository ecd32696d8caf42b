import {createTestDevice} from '../../test/createTestDevice';
import {buildResource} from '../../test/factories';
import {buildSuggestion} from '../../test/suggestionFactories';
import {REQUEST_TIMEOUT_MS} from '../config/limits';
import {createApiClient} from '../services/api/apiClient';
import {createRecordWriter} from '../services/storage/recordWriter';
import {applyStorageEntry, persistState} from './persistence';
import {createAppStore} from './store';
import {sendQueuedDrafts, submitSuggestion} from './suggestionsSending';
import {selectSuggestions, suggestionSaved} from './suggestionsSlice';

const SUBMIT_ROUTE = 'POST /suggestions';

/** Two stores on one server. Each receives the other's storage writes, as browser tabs do. */
async function createTabs(...drafts) {
  const device = createTestDevice();
  const {services} = device;
  const tabs = [1, 0].map(otherIndex =>
    createAppStore({
      services,
      api: createApiClient(services.api),
      recordWriter: createRecordWriter({
        ...services.storage,
        setItem: async (key, text) =>
          tabs[otherIndex].dispatch(applyStorageEntry(key, text)),
      }),
    }),
  );
  drafts.forEach(draft => tabs[0].dispatch(suggestionSaved(draft)));
  await tabs[0].dispatch(persistState());
  return {...device, tabs};
}

function submitNote(tab, localId: string, note: string) {
  return tab.dispatch(
    submitSuggestion({
      localId,
      original: buildResource(),
      changes: {},
      flags: [],
      note,
    }),
  );
}

function sendFromAll(tabs) {
  return Promise.all(tabs.map(tab => tab.dispatch(sendQueuedDrafts())));
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('two browser tabs', () => {
  it('keep the drafts of both', async () => {
    const {api, tabs} = await createTabs();
    api.setFault(SUBMIT_ROUTE, {isNetworkError: true});

    await Promise.all([
      submitNote(tabs[0], 'first', 'First'),
      submitNote(tabs[1], 'second', 'Second'),
    ]);

    expect(tabs.map(tab => selectSuggestions(tab.getState()).length)).toEqual([
      2, 2,
    ]);
  });

  it('create one suggestion when both send the same draft', async () => {
    const {api, tabs} = await createTabs(buildSuggestion());

    await sendFromAll(tabs);

    expect(api.suggestions.records).toHaveLength(1);
  });

  it('create one new suggestion when both get a 409', async () => {
    const {api, tabs} = await createTabs(buildSuggestion());
    api.suggestions.records.push({
      installId: '',
      localId: 'draft-1',
      state: 'rejected',
    });

    await sendFromAll(tabs);

    expect(api.suggestions.records.map(({state}) => state)).toEqual([
      'rejected',
      'pending',
    ]);
  });

  it('do not mark an edit as sent on the reply to the earlier content', async () => {
    const {api, tabs} = await createTabs(buildSuggestion());
    api.setFault(SUBMIT_ROUTE, {delayMs: 1_000});
    tabs[0].dispatch(sendQueuedDrafts());
    await jest.advanceTimersByTimeAsync(0);
    api.setFault(SUBMIT_ROUTE, {isNetworkError: true});

    await submitNote(tabs[1], 'draft-1', 'Edited');
    await tabs[1].dispatch(persistState());
    await jest.advanceTimersByTimeAsync(1_000);

    expect(selectSuggestions(tabs[0].getState())).toMatchObject([
      {note: 'Edited', state: 'draft'},
    ]);
  });

  it.each([
    ['2027-01-12T10:00:05-05:00', 'sending'],
    ['2027-01-12T10:00:30-05:00', 'pending'],
  ])(
    'take over an unanswered send only once it is abandoned: at %s it is %s',
    async (time, expectedState) => {
      const {api, setTime, tabs} = await createTabs(buildSuggestion());
      api.setFault(SUBMIT_ROUTE, {delayMs: REQUEST_TIMEOUT_MS});
      tabs[0].dispatch(sendQueuedDrafts());
      await jest.advanceTimersByTimeAsync(0);
      api.clearFaults();

      await setTime(time);
      await tabs[1].dispatch(sendQueuedDrafts());

      expect(selectSuggestions(tabs[1].getState())).toMatchObject([
        {state: expectedState},
      ]);
    },
  );
});
