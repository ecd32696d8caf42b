import {createContext} from 'react';
import type {Resource} from '../../common/resource';
import {useRequiredContext} from '../../common/useRequiredContext';
import type {SearchBlocker} from '../../redux/searchSelectors';

export type SearchStatus =
  | SearchBlocker
  | 'offline'
  | 'loading'
  | 'found'
  /** The area has no resource. */
  | 'noResults'
  /** No resource passes the filters. */
  | 'noMatches'
  /** Some resources pass every filter but the schedule filter. */
  | 'nothingOpen';

export type SearchResults = {
  status: SearchStatus;
  /** The resources that pass every filter, nearest first. */
  resources: Resource[];
  /** The resources that open soonest. Empty unless `status` is `nothingOpen`. */
  openingNext: Resource[];
  /** The resources that the schedule filter can neither accept nor reject. */
  withUnknownHours: Resource[];
  /** True when the reply reached the server's limit. */
  isTruncated: boolean;
  /** Undefined when no request may be sent. */
  refetch?: () => Promise<unknown>;
};

export const SearchResultsContext = createContext<SearchResults | null>(null);

export function useSearchResults(): SearchResults {
  return useRequiredContext(SearchResultsContext, 'SearchResultsContext');
}
