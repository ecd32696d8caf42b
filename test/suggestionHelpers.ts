import {fireEvent, screen} from '@testing-library/react-native';
// These screens load lazily. Transforming them inside a test could exceed the test's timeout.
import '../app/components/suggestions/MySuggestionsScreen';
import '../app/components/suggestions/SuggestEditScreen';
import type {EditSuggestion} from '../app/common/suggestion';
import {
  parseRecord,
  serializeRecord,
} from '../app/services/storage/recordFormat';
import {advanceTimers, pressControl} from './renderApp';
import {buildSuggestionRecords} from './suggestionFactories';

export const EDIT_PATH = 'site/r_1/edit';
export const LIST_PATH = 'more/suggestions';
export const SUBMIT_ROUTE = 'POST /suggestions';

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers(0);
}

export function submitForm() {
  return pressControl('Send suggestion');
}

export async function submitStreet(street = '14 Oak St') {
  await fillField('Street', street);
  await submitForm();
}

/** The `storedEntries` of a device that holds `suggestions`. */
export function buildSuggestionEntries(...suggestions: EditSuggestion[]) {
  return new Map(
    Object.entries(buildSuggestionRecords(suggestions)).map(([key, data]) => [
      key,
      serializeRecord(data),
    ]),
  );
}

export function readStoredStates(storedEntries: Map<string, string>) {
  return [...storedEntries]
    .filter(([key]) => key.startsWith('suggestions/'))
    .map(([, text]) => parseRecord(text)?.state);
}
