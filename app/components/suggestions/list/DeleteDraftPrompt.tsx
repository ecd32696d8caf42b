import {useTranslation} from 'react-i18next';
import type {EditSuggestion} from '../../../common/suggestion';
import {useAppDispatch} from '../../../redux/hooks';
import {deleteDraft} from '../../../redux/suggestionsReview';
import {ConfirmSheet} from '../../../ui/ConfirmSheet';
import {useEditingLock} from '../useEditingLock';

type Props = {draft: EditSuggestion; onClose: () => void};

export function DeleteDraftPrompt({draft, onClose}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  useEditingLock(draft.localId);
  return (
    <ConfirmSheet
      title={t('suggestions.delete.title')}
      message={t('suggestions.delete.message')}
      confirmLabel={t('suggestions.delete.confirm')}
      onConfirm={() => dispatch(deleteDraft(draft))}
      onCancel={onClose}
    />
  );
}
