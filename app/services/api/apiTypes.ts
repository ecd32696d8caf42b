import type {BoundingBox, Coordinates} from '../../common/coordinates';
import type {components} from './schema.generated';

type Schemas = components['schemas'];

export type GeocodeResult = Schemas['GeocodeResult'];
export type ResourceChanges = Schemas['ResourceChanges'];
export type SuggestionRequest = Schemas['SuggestionRequest'];
export type SuggestionReceipt = Schemas['SuggestionReceipt'];
export type SuggestionStatus = Schemas['SuggestionStatus'];
export type ErrorResponse = Schemas['ErrorResponse'];

export type ResourceQuery = {
  bbox: BoundingBox;
  center: Coordinates;
  filters: readonly string[];
};
