import type {components} from '../services/api/schema.generated';
import type {Resource} from './resource';

type Schemas = components['schemas'];

export const SUGGESTION_FLAGS = ['closed', 'not_free'] as const;
export const SUGGESTION_STATES = [
  'draft',
  'sending',
  'pending',
  'accepted',
  'rejected',
  'withdrawn',
] as const;

export type SuggestionFlag = (typeof SUGGESTION_FLAGS)[number];
export type SuggestionState = (typeof SUGGESTION_STATES)[number];

export type SuggestionContent = {
  changes: Schemas['ResourceChanges'];
  flags: SuggestionFlag[];
  note?: string;
};

/** A failure that another attempt would repeat. A draft that has one waits for the user. */
export type SendFailure =
  | {reason: 'invalid'; fieldErrors?: Schemas['FieldError'][]}
  | {reason: 'rateLimited' | 'storage'};

export type EditSuggestion = SuggestionContent & {
  localId: string;
  serverId?: string;
  /** Undefined when the suggestion proposes a new resource. */
  resourceId?: string;
  /** The listing that `changes` is relative to. It lets a draft be edited offline. */
  original?: Resource;
  state: SuggestionState;
  createdAt: string;
  updatedAt: string;
  /** The `localId` that the server receives. It differs from `localId` after a 409. */
  requestLocalId: string;
  /** Becomes `requestLocalId` on a 409. It is stored in advance, so that two browser tabs use the same one. */
  fallbackLocalId: string;
  /** The start of the latest attempt to send. */
  sendStartedAt?: string;
  failure?: SendFailure;
};

export function getSuggestionContent({
  changes,
  flags,
  note,
}: SuggestionContent): SuggestionContent {
  return {changes, flags, note};
}

/** True once the server has acknowledged the suggestion. */
export function isSent({state}: EditSuggestion): boolean {
  return state !== 'draft' && state !== 'sending';
}
