import type {Database} from '../database/open-database.js';
import type {Resource} from './resource-schemas.js';

export function createSearchIndexWriter({$client: connection}: Database) {
  const writePosition = connection.prepare(
    'REPLACE INTO resource_positions VALUES (@rowId, @lng, @lng, @lat, @lat)',
  );
  return (rowId: number, {lat, lng}: Resource): void => {
    writePosition.run({rowId, lat, lng});
  };
}
