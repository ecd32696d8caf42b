import {useTranslation} from 'react-i18next';
import {StackScreen} from '../../ui/StackScreen';
import {SuggestionForm} from './form/SuggestionForm';

export default function AddResourceScreen() {
  const {t} = useTranslation();
  return (
    <StackScreen title={t('suggestions.titles.add')}>
      <SuggestionForm />
    </StackScreen>
  );
}
