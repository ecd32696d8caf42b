import type {ResourceRepository} from '../../resources/resource-repository.js';
import type {createImportedRowRepository} from './imported-row-repository.js';
import type {StagingArea} from './staging-area.js';

/** What planning reads and applying writes. */
export interface ImportStores {
  staging: StagingArea;
  resources: ResourceRepository;
  importedRows: ReturnType<typeof createImportedRowRepository>;
  sourceName: string;
}
