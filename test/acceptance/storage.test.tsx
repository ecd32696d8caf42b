import {act, screen} from '@testing-library/react-native';
import {buildResource} from '../factories';
import {buildSavedEntries, pressControl, renderApp} from '../renderApp';

const pantryRecord = buildSavedEntries(buildResource()).get('saved/r_1');

function buildStorage(overrides) {
  return {
    getEntries: jest.fn(async () => ({})),
    setItem: jest.fn(),
    removeItem: jest.fn(),
    ...overrides,
  };
}

it('writes the format version into each record', async () => {
  const {storedEntries} = await renderApp({path: 'site/r_1'});

  await pressControl('Save');

  expect(JSON.parse(storedEntries.get('saved/r_1'))).toEqual({
    version: 1,
    data: {
      resourceId: 'r_1',
      snapshot: buildResource(),
      savedAt: '2027-01-12T15:00:00.000Z',
    },
  });
});

it.each([
  '{"version":1,"da',
  'null',
  '{"version":1,"data":{"resourceId":"r_2","snapshot":{"id":"r_2"}}}',
])('keeps the other records when one is %s', async corruptText => {
  const storedEntries = new Map([
    ['saved/r_2', corruptText],
    ['settings/current', corruptText],
    ['saved/r_1', pantryRecord],
  ]);

  await renderApp({path: 'saved', storedEntries});

  expect(await screen.findByText('Eastside Pantry')).toBeOnTheScreen();
});

it('leaves a record of a newer format in the storage', async () => {
  const newerRecord = '{"version":2,"data":{}}';

  const {storedEntries} = await renderApp({
    storedEntries: new Map([['saved/r_2', newerRecord]]),
  });

  expect(storedEntries.get('saved/r_2')).toBe(newerRecord);
});

it('tells the user when a write fails', async () => {
  const {services} = await renderApp({path: 'site/r_1'});
  services.storage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));

  await pressControl('Save');

  expect(
    await screen.findByText(/couldn’t save that on this device/),
  ).toBeOnTheScreen();
});

it('loads the stored state on retry after a failed read', async () => {
  const getEntries = jest
    .fn()
    .mockRejectedValueOnce(new Error('SQLITE_BUSY'))
    .mockResolvedValue({'saved/r_1': pantryRecord});
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  await renderApp({
    path: 'saved',
    serviceOverrides: {storage: buildStorage({getEntries})},
  });
  consoleError.mockRestore();

  await pressControl('Try again');

  expect(await screen.findByText('Eastside Pantry')).toBeOnTheScreen();
});

it('shows a record from another tab without writing it back', async () => {
  const storage = buildStorage({subscribe: jest.fn()});
  await renderApp({
    path: 'saved',
    isOnline: false,
    serviceOverrides: {storage},
  });
  const [notifyChange] = storage.subscribe.mock.lastCall;

  await act(async () => notifyChange('saved/r_1', pantryRecord));

  expect(await screen.findByText('Eastside Pantry')).toBeOnTheScreen();
  expect(storage.setItem).not.toHaveBeenCalledWith(
    'saved/r_1',
    expect.anything(),
  );
});
