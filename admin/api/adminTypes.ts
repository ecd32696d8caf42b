import type {
  components,
  operations,
} from '../../app/services/api/schema.generated';

type Schemas = components['schemas'];
type Query<Name extends keyof operations> = NonNullable<
  operations[Name]['parameters']['query']
>;

export type Credentials = Schemas['CredentialsInput'];
export type Moderator = Schemas['Moderator'];

export type QueueQuery = Required<Query<'getQueue'>>;
export type QueuePage = Schemas['QueuePage'];
export type QueueGroup = Schemas['QueueGroup'];
export type Review = Schemas['Review'];
export type ReviewSuggestion = Schemas['ReviewSuggestion'];
export type ReviewVersions = Schemas['ReviewVersionsInput'];
export type Acceptance = Schemas['AcceptanceInput'];
export type Decision = Schemas['Decision'];

export type CallListQuery = Required<Query<'getCallList'>>;
export type DuplicateQuery = Schemas['DuplicateQueryInput'];
export type ResourcePage = Schemas['ResourcePage'];
export type ResourceSearchPage = Schemas['ResourceSearchPage'];
export type StoredResource = Schemas['StoredResource'];
export type StoredFields = Schemas['ResourceFields'];
export type ResourceEdit = Schemas['ResourceEditInput'];
export type ResourceUpdate = Schemas['ResourceUpdateInput'];
export type Revision = Schemas['Revision'];
export type RevisionPage = Schemas['RevisionPage'];

export type UploadSettings = Omit<Query<'uploadImport'>, 'fileName'>;
export type ImportJob = Schemas['ImportJob'];
export type ImportSummary = Schemas['ImportSummary'];
export type ExportFormat = Schemas['ExportFormat'];
