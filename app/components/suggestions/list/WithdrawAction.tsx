import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EditSuggestion} from '../../../common/suggestion';
import {useAppDispatch} from '../../../redux/hooks';
import {
  withdrawSuggestion,
  type WithdrawalResult,
} from '../../../redux/suggestionsReview';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {ConfirmSheet} from '../../../ui/ConfirmSheet';
import {useAnnouncement} from '../../../ui/useAnnouncement';
import {buildNotice} from '../notices';

type Props = {
  suggestion: EditSuggestion;
  resourceName: string;
  onStaleState: () => void;
};

/** The button of a pending suggestion, and the reason when a withdrawal did not work. */
export function WithdrawAction({
  suggestion: {localId, serverId, state},
  resourceName,
  onStaleState,
}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<
    'idle' | 'confirming' | 'withdrawing' | WithdrawalResult
  >('idle');
  useAnnouncement(
    status === 'withdrawn' ? t('suggestions.states.withdrawn') : undefined,
  );
  const label = t('suggestions.withdraw.action');

  async function handleConfirm() {
    if (!serverId) {
      return;
    }
    setStatus('withdrawing');
    const result = await dispatch(withdrawSuggestion(localId, serverId));
    setStatus(result);
    if (result === 'alreadyReviewed') {
      onStaleState();
    }
  }

  return (
    <>
      {(status === 'alreadyReviewed' ||
        (status === 'withdrawalFailed' && state === 'pending')) && (
        <Banner {...buildNotice(t, status)} />
      )}
      {state === 'pending' && status !== 'alreadyReviewed' && (
        <Button
          variant="neutral"
          label={label}
          accessibilityLabel={`${label}: ${resourceName}`}
          isBusy={status === 'withdrawing'}
          onPress={() => setStatus('confirming')}
        />
      )}
      {status === 'confirming' && (
        <ConfirmSheet
          title={t('suggestions.withdraw.title')}
          message={t('suggestions.withdraw.message')}
          confirmLabel={t('suggestions.withdraw.confirm')}
          cancelLabel={t('suggestions.withdraw.cancel')}
          onConfirm={handleConfirm}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}
