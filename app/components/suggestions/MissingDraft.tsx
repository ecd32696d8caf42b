import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../ui/EmptyState';
import {ScrollContent} from '../../ui/ScrollContent';
import {MySuggestionsButton} from './MySuggestionsButton';

export function MissingDraft() {
  const {t} = useTranslation();
  return (
    <ScrollContent isCentered>
      <EmptyState
        icon="document-outline"
        title={t('suggestions.missing.title')}
        message={t('suggestions.missing.message')}>
        <MySuggestionsButton variant="primary" />
      </EmptyState>
    </ScrollContent>
  );
}
