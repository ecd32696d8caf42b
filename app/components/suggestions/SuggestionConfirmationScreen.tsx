import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isSent, type EditSuggestion} from '../../common/suggestion';
import {useAppSelector} from '../../redux/hooks';
import {selectSuggestion} from '../../redux/suggestionsSlice';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {ScrollContent} from '../../ui/ScrollContent';
import {StackScreen} from '../../ui/StackScreen';
import {MissingDraft} from './MissingDraft';
import {MySuggestionsButton} from './MySuggestionsButton';
import {buildNotice} from './notices';

type Props = StaticScreenProps<{localId: string}>;

function getNoticeName(suggestion: EditSuggestion) {
  return isSent(suggestion) ? 'sent' : (suggestion.failure?.reason ?? 'queued');
}

/** Follows the suggestion's state, so "Saved to send later" turns into "Sent" when the connection returns. */
export function SuggestionConfirmationScreen({route}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const suggestion = useAppSelector(state =>
    selectSuggestion(state, route.params.localId),
  );

  function closeScreen() {
    const resourceId = suggestion?.resourceId;
    // After a link or a page reload, only the tabs are below this screen.
    if (resourceId && navigation.getState()?.index === 1) {
      navigation.dispatch(StackActions.replace('ResourceDetail', {resourceId}));
    } else {
      navigation.goBack();
    }
  }

  return (
    <StackScreen title={t('suggestions.titles.confirmation')}>
      {suggestion ? (
        <ScrollContent isCentered>
          <EmptyState {...buildNotice(t, getNoticeName(suggestion))}>
            <Button label={t('common.done')} onPress={closeScreen} />
            <MySuggestionsButton variant="secondary" />
          </EmptyState>
        </ScrollContent>
      ) : (
        <MissingDraft />
      )}
    </StackScreen>
  );
}
