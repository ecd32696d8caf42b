import {useState} from 'react';
import type {Review} from '../api/adminTypes';
import {ErrorBanner} from '../ui/ErrorBanner';
import {FormPage} from '../ui/FormPage';
import {ShortcutButton} from '../ui/ShortcutButton';
import {CorrectionDialog} from './CorrectionDialog';
import {ReviewDetails} from './ReviewDetails';
import {useDecision} from './useDecision';
import {useReviewDraft} from './useReviewDraft';

type Props = {
  review: Review;
  onDone: () => Promise<void>;
  onReload: () => void;
};

export function PendingReview({review, onDone, onReload}: Props) {
  const [isCorrecting, setIsCorrecting] = useState(false);
  const draft = useReviewDraft(review);
  const {acceptance, pinDraft, proposals, excludedNames} = draft;
  const {canDecide, sendDecision, error, clearError} = useDecision(
    review,
    onDone,
  );
  const selectedCount = proposals.filter(
    proposal => !excludedNames.includes(proposal.name),
  ).length;
  const isPartial = selectedCount < proposals.length;

  function acceptSuggestion() {
    if (!pinDraft || pinDraft.validatePin()) {
      sendDecision(acceptance);
    }
  }

  function reloadReview() {
    clearError();
    onReload();
  }

  return (
    <FormPage
      notice={
        <ErrorBanner
          title="Nothing was saved"
          error={error}
          onReload={reloadReview}
        />
      }
      actions={
        <>
          <ShortcutButton
            shortcutKey="a"
            label={
              isPartial
                ? `Accept ${selectedCount} of ${proposals.length}`
                : 'Accept'
            }
            isDisabled={!canDecide || (isPartial && selectedCount === 0)}
            onPress={acceptSuggestion}
          />
          <ShortcutButton
            shortcutKey="e"
            variant="secondary"
            label="Edit first"
            onPress={() => setIsCorrecting(true)}
          />
          <ShortcutButton
            shortcutKey="r"
            variant="neutral"
            label="Reject"
            isDisabled={!canDecide}
            onPress={() => sendDecision('reject')}
          />
        </>
      }>
      <ReviewDetails review={review} draft={draft} />
      {isCorrecting && (
        <CorrectionDialog
          current={review.current?.resource}
          changes={draft.changes}
          note={review.suggestion.note}
          onCorrect={draft.correctChanges}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </FormPage>
  );
}
