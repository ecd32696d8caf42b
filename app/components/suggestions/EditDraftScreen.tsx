import {useMemo} from 'react';
import type {StaticScreenProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isSent} from '../../common/suggestion';
import {useAppStore} from '../../redux/hooks';
import {selectSuggestion} from '../../redux/suggestionsSlice';
import {StackScreen} from '../../ui/StackScreen';
import {SuggestionForm} from './form/SuggestionForm';
import {MissingDraft} from './MissingDraft';

type Props = StaticScreenProps<{localId: string}>;

export default function EditDraftScreen({route}: Props) {
  const {t} = useTranslation();
  const {localId} = route.params;
  const store = useAppStore();
  // Read once, so that the form keeps its input when another browser tab sends or deletes the draft.
  const draft = useMemo(
    () => selectSuggestion(store.getState(), localId),
    [localId, store],
  );
  return (
    <StackScreen title={t('suggestions.titles.draft')}>
      {draft && !isSent(draft) ? (
        <SuggestionForm key={localId} resource={draft.original} draft={draft} />
      ) : (
        <MissingDraft />
      )}
    </StackScreen>
  );
}
