import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createNativeStorage} from './nativeStorage';

const mockDatabase = {
  getAllKeys: jest.fn(),
  getMany: jest.fn(),
  setItem: jest.fn(),
  removeItem: jest.fn(),
};

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(() => mockDatabase),
}));

it('opens the database that installed apps already use', () => {
  createNativeStorage();

  expect(createAsyncStorage).toHaveBeenCalledWith('free-food-finder');
});

it('reads every entry, without those removed during the read', async () => {
  mockDatabase.getAllKeys.mockResolvedValue(['settings', 'removed']);
  mockDatabase.getMany.mockResolvedValue({settings: '{}', removed: null});

  expect(await createNativeStorage().getEntries()).toEqual({settings: '{}'});
  expect(mockDatabase.getMany).toHaveBeenCalledWith(['settings', 'removed']);
});

it('writes an entry', async () => {
  await createNativeStorage().setItem('settings', '{}');

  expect(mockDatabase.setItem).toHaveBeenCalledWith('settings', '{}');
});

it('removes an entry', async () => {
  await createNativeStorage().removeItem('settings');

  expect(mockDatabase.removeItem).toHaveBeenCalledWith('settings');
});

it('rejects when the database cannot be read', async () => {
  mockDatabase.getAllKeys.mockRejectedValueOnce(new Error('Database locked'));

  await expect(createNativeStorage().getEntries()).rejects.toThrow(
    'Database locked',
  );
});

it('rejects when a write fails', async () => {
  mockDatabase.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await expect(createNativeStorage().setItem('settings', '{}')).rejects.toThrow(
    'Disk full',
  );
});
