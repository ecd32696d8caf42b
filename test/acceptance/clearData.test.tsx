import {screen} from '@testing-library/react-native';
import {serializeRecord} from '../../app/services/storage/recordFormat';
import {buildResource} from '../factories';
import {
  advanceTimers,
  buildSavedEntries,
  pressControl,
  renderApp,
} from '../renderApp';
import {buildSuggestion} from '../suggestionFactories';

/** Opens Settings, after a search, on a device with a saved resource, a draft and a corrupt record. */
async function renderSettingsWithData() {
  const storedEntries = buildSavedEntries(buildResource())
    .set('suggestions/draft-1', serializeRecord(buildSuggestion()))
    .set('saved/corrupt', '{');
  const device = await renderApp({storedEntries, isOnline: false});
  await pressControl('More', 'tab');
  await pressControl(/^Settings/);
  return device;
}

async function clearAllData() {
  await pressControl('Clear all my data');
  await pressControl('Clear everything');
}

function readSettings(storedEntries) {
  return JSON.parse(storedEntries.get('settings/current')).data;
}

it('acceptance check 12: clearing all data empties Saved and My suggestions, and creates a new installId', async () => {
  const {storedEntries} = await renderSettingsWithData();
  const {installId} = readSettings(storedEntries);

  await clearAllData();

  expect(readSettings(storedEntries).installId).not.toBe(installId);
  await pressControl('Back');
  await pressControl(/^My suggestions/);
  expect(await screen.findByText('No suggestions yet')).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Saved', 'tab');
  expect(await screen.findByText('No saved sites yet')).toBeOnTheScreen();
});

it('leaves only the new settings in the storage', async () => {
  const {storedEntries} = await renderSettingsWithData();

  await clearAllData();
  await advanceTimers(30_000);

  expect([...storedEntries.keys()]).toEqual(['settings/current']);
});

it('resets the settings', async () => {
  const {storedEntries} = await renderSettingsWithData();
  await pressControl('Kilometers (km)', 'radio');

  await clearAllData();

  expect(readSettings(storedEntries).unit).toBe('mi');
});

it('stores nothing from the replies that were in flight', async () => {
  const {storedEntries, api, setOnline} = await renderSettingsWithData();
  await advanceTimers(5_000);
  api.setFault('*', {delayMs: 7_000});
  await setOnline(true);
  await advanceTimers(2_000);
  expect(api.getRequests('POST /suggestions')).toHaveLength(1);

  await clearAllData();
  await advanceTimers(30_000);

  expect([...storedEntries.keys()]).toEqual(['settings/current']);
});

it('clears nothing when the user cancels', async () => {
  const {storedEntries} = await renderSettingsWithData();
  const entriesBefore = new Map(storedEntries);

  await pressControl('Clear all my data');
  await pressControl('Cancel');

  expect(storedEntries).toEqual(entriesBefore);
});

it('says so when a record cannot be removed', async () => {
  const {services} = await renderSettingsWithData();
  services.storage.removeItem.mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await clearAllData();

  expect(screen.getByText(/couldn’t clear everything/)).toBeOnTheScreen();
});
