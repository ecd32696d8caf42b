import {randomBytes} from 'node:crypto';
import {ScrollView, TextInput} from 'react-native';
import {act} from '@testing-library/react-native';
import type {
  FormContainerProps,
  TimeInputProps,
} from '../app/services/device/deviceServices';
import {createTestMap} from './createTestMap';
import {buildResource, DAYTON, TEST_TIME} from './factories';
import {createFakeApi} from './fakeApi/createFakeApi';

const LOCALITIES = [
  {...DAYTON, label: 'Dayton, OH 45402', precision: 'zip'},
  {lat: 47.6036, lng: -122.3256, label: 'Seattle, WA 98104', precision: 'zip'},
];

function createObservable<Value>(initialValue: Value) {
  let value = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    getValue: () => value,
    setValue(nextValue: Value) {
      value = nextValue;
      return act(async () => listeners.forEach(listener => listener(value)));
    },
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      listener(value);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function PickerInput({value, onChange, accessibilityLabel}: TimeInputProps) {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  );
}

function FormContainer({children, footer, scrollViewRef}: FormContainerProps) {
  return (
    <>
      <ScrollView ref={scrollViewRef}>{children}</ScrollView>
      {footer}
    </>
  );
}

/** Stand-ins for every device service, with their controls. Reuse `storedEntries` to simulate a restart. */
export function createTestDevice({
  resources = [buildResource()],
  localities = LOCALITIES,
  position = DAYTON,
  permission = 'requestable',
  promptResult = 'granted',
  isOnline = true,
  time = TEST_TIME,
  languageTags = ['en-US'],
  storedEntries = new Map(),
  serviceOverrides = {},
} = {}) {
  const network = createObservable(isOnline);
  const clock = createObservable(time);
  const api = createFakeApi({resources, localities}, network.getValue);
  const map = createTestMap();
  const backHandlers = new Set<() => boolean>();

  const services = {
    api: {baseURL: 'https://api.example', adapter: api.adapter},
    websiteUrl: 'https://food.example',
    linkPrefixes: ['freefoodfinder://'],
    MapView: map.MapView,
    TimeInput: PickerInput,
    DateInput: PickerInput,
    FormContainer,
    location: {
      checkPermission: jest.fn(async () => permission),
      requestPermission: jest.fn(async () => (permission = promptResult)),
      getPosition: jest.fn(async () => position),
      openSettings: jest.fn(async () => {}),
    },
    storage: {
      getEntries: jest.fn(async () => Object.fromEntries(storedEntries)),
      setItem: jest.fn(async (key, value) => storedEntries.set(key, value)),
      removeItem: jest.fn(async key => storedEntries.delete(key)),
    },
    network: {subscribe: network.subscribe},
    links: {
      openUrl: jest.fn(async () => {}),
      openWebsite: jest.fn(async () => {}),
      detectsMissingHandler: true,
    },
    clock: {
      getTime: () => Date.parse(clock.getValue()),
      subscribe: clock.subscribe,
    },
    shareText: jest.fn(async () => {}),
    copyText: jest.fn(async () => {}),
    getLanguageTags: () => languageTags,
    getRandomBytes: randomBytes,
    announceMessage: jest.fn(),
    subscribeToBackPress(handler) {
      backHandlers.add(handler);
      return () => {
        backHandlers.delete(handler);
      };
    },
    hasPointerInput: false,
    ...serviceOverrides,
  };

  return {
    services,
    api,
    map,
    storedEntries,
    setOnline: network.setValue,
    setTime: clock.setValue,
    /** Resolves to true when a handler consumed the press. As on Android, the newest handler runs first. */
    pressBackButton: () =>
      act(async () => [...backHandlers].reverse().some(handler => handler())),
  };
}
