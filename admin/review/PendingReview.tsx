import {useState} from 'react';
import {formatDistanceToNowStrict} from 'date-fns';
import {Banner} from '../../app/ui/Banner';
import {useAnnouncement} from '../../app/ui/useAnnouncement';
import type {Review} from '../api/adminTypes';
import {PinCard} from '../pin/PinCard';
import {DuplicateWarning} from '../resources/DuplicateWarning';
import {FieldListCard} from '../resources/FieldListCard';
import {CLOSURE_EFFECT} from '../resources/ResourceHeader';
import {VerificationCheckbox} from '../resources/VerificationCheckbox';
import {Columns} from '../ui/Columns';
import {ErrorBanner} from '../ui/ErrorBanner';
import {FormPage} from '../ui/FormPage';
import {PageHeader} from '../ui/PageHeader';
import {ShortcutButton} from '../ui/ShortcutButton';
import {CorrectionDialog} from './CorrectionDialog';
import {CurrentResourceCard} from './CurrentResourceCard';
import {NoteCard} from './NoteCard';
import {ProposalTable} from './ProposalTable';
import {useDecision} from './useDecision';
import {useReviewDraft} from './useReviewDraft';

type Props = {
  review: Review;
  onDone: () => Promise<void>;
  onReload: () => void;
};

export function PendingReview({review, onDone, onReload}: Props) {
  const {suggestion} = review;
  const resource = review.current?.resource;
  const [isCorrecting, setIsCorrecting] = useState(false);
  const draft = useReviewDraft(review);
  const {acceptance, pinDraft, proposals, excludedNames} = draft;
  const {canDecide, sendDecision, error, clearError} = useDecision(
    review,
    onDone,
  );
  const {name = '', type = 'other', phone} = resource ?? draft.changes;
  const selectedCount = proposals.filter(
    proposal => !excludedNames.includes(proposal.name),
  ).length;
  const isPartial = selectedCount < proposals.length;
  useAnnouncement(`Suggestion for ${name}`);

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
      <PageHeader
        resourceType={type}
        title={name}
        subtitle={`${resource ? 'Edit' : 'New site'} suggested ${formatDistanceToNowStrict(suggestion.createdAt)} ago`}
      />
      <Columns
        side={
          <>
            {pinDraft && (
              <PinCard
                draft={pinDraft}
                current={resource}
                resourceType={type}
              />
            )}
            {resource && (
              <CurrentResourceCard resource={resource} hasMap={!pinDraft} />
            )}
          </>
        }>
        {acceptance.flags.length > 0 && (
          <Banner
            tone="danger"
            icon="warning-outline"
            title="Accepting closes this site"
            message={CLOSURE_EFFECT}
          />
        )}
        {!resource && pinDraft?.pin && (
          <DuplicateWarning
            site={{
              name,
              address: pinDraft.address,
              phone: phone ?? undefined,
              ...pinDraft.pin,
            }}
          />
        )}
        {!resource && (
          <FieldListCard title="Proposed listing" fields={draft.changes} />
        )}
        {proposals.length > 0 && (
          <ProposalTable
            proposals={proposals}
            excludedNames={excludedNames}
            onToggle={draft.toggleProposal}
          />
        )}
        {suggestion.note !== null && <NoteCard note={suggestion.note} />}
        <VerificationCheckbox
          isChecked={acceptance.isChecked}
          onChange={draft.setIsChecked}
        />
      </Columns>
      {isCorrecting && (
        <CorrectionDialog
          current={resource}
          changes={draft.changes}
          note={suggestion.note}
          onCorrect={draft.correctChanges}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </FormPage>
  );
}
