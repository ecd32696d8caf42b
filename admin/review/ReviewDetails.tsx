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
import {PageHeader} from '../ui/PageHeader';
import {CurrentResourceCard} from './CurrentResourceCard';
import {NoteCard} from './NoteCard';
import {ProposalTable} from './ProposalTable';
import type {ReviewDraft} from './useReviewDraft';

type Props = {review: Review; draft: ReviewDraft};

export function ReviewDetails({review: {suggestion, current}, draft}: Props) {
  const resource = current?.resource;
  const {acceptance, pinDraft, proposals, excludedNames} = draft;
  const {name = '', type = 'other', phone} = resource ?? draft.changes;
  const {hours, hoursNote} = acceptance.changes;
  useAnnouncement(`Suggestion for ${name}`);
  return (
    <>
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
              type,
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
        {hours && hoursNote === undefined && resource?.hoursNote ? (
          <Banner
            tone="warning"
            icon="time-outline"
            title="This note about hours stays unless you edit it"
            message={resource.hoursNote}
          />
        ) : null}
        {suggestion.note !== null && <NoteCard note={suggestion.note} />}
        <VerificationCheckbox
          isChecked={acceptance.isChecked}
          onChange={draft.setIsChecked}
        />
      </Columns>
    </>
  );
}
