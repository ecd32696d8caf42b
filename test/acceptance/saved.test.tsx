import {fireEvent, screen} from '@testing-library/react-native';
import {buildResource} from '../factories';
import {
  advanceTimers,
  buildSavedEntries,
  pressControl,
  renderApp,
} from '../renderApp';

const pantry = buildResource();

function renderSaved(options) {
  return renderApp({
    path: 'saved',
    storedEntries: buildSavedEntries(pantry),
    ...options,
  });
}

function findPantryRow() {
  return screen.findByRole('button', {name: /Eastside Pantry/});
}

it('acceptance check 11: a saved resource opens from the cache while offline', async () => {
  const {storedEntries} = await renderApp({path: 'site/r_1'});
  await pressControl('Save');
  screen.unmount();
  await renderApp({storedEntries, isOnline: false});

  await pressControl('Saved', 'tab');
  fireEvent.press(await findPantryRow());

  expect(
    await screen.findByText('12 Oak St, Dayton, OH 45402'),
  ).toBeOnTheScreen();
});

it('says what to do when nothing is saved', async () => {
  await renderApp({path: 'saved'});

  expect(await screen.findByText('No saved sites yet')).toBeOnTheScreen();
});

it('shows "Reported closed" once the server has closed the resource', async () => {
  await renderSaved({resources: [{...pantry, status: 'closed'}]});

  expect(await screen.findByText('Reported closed')).toBeOnTheScreen();
});

it('refreshes the stored snapshot without a visit to Saved', async () => {
  const {storedEntries} = await renderSaved({
    path: 'more',
    resources: [{...pantry, name: 'Renamed Pantry'}],
  });

  await advanceTimers(5_000);
  await advanceTimers(1_000);

  expect(storedEntries.get('saved/r_1')).toContain('Renamed Pantry');
});

it('shows the offline banner until the server answers again', async () => {
  const {api} = await renderSaved({path: 'more'});
  api.setFault('*', {isNetworkError: true});
  await pressControl('Saved', 'tab');
  await screen.findByText('Your saved sites still work.');

  api.clearFaults();
  await advanceTimers(11_000);

  expect(screen.queryByText('Your saved sites still work.')).toBeNull();
});

it('removes a row when its swipe completes', async () => {
  const {storedEntries} = await renderSaved();

  fireEvent(await findPantryRow(), 'swipeableOpen');

  expect(await screen.findByText('No saved sites yet')).toBeOnTheScreen();
  expect(storedEntries.has('saved/r_1')).toBe(false);
});

it('removes a row through the screen-reader action', async () => {
  await renderSaved();

  fireEvent(await findPantryRow(), 'accessibilityAction', {
    nativeEvent: {actionName: 'remove'},
  });

  expect(await screen.findByText('No saved sites yet')).toBeOnTheScreen();
});

it('restores a removed row with Undo', async () => {
  const {storedEntries} = await renderSaved({
    serviceOverrides: {hasPointerInput: true},
  });
  await pressControl('Remove Eastside Pantry');

  await pressControl('Undo');

  expect(storedEntries.has('saved/r_1')).toBe(true);
});

it('unsaves from Resource detail', async () => {
  const {storedEntries} = await renderSaved({path: 'site/r_1'});

  await pressControl(/Remove from saved/);

  expect(storedEntries.has('saved/r_1')).toBe(false);
});
