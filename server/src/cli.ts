import {Command} from 'commander';
import {addDatabaseCommands} from './database/database-commands.js';
import {addExportCommands} from './export/export-commands.js';
import {addGeocodingCommands} from './geocoding/geocoding-commands.js';
import {addImportCommands} from './import/import-commands.js';
import {addModerationCommands} from './moderation/moderation-commands.js';
import {reportFatalError} from './operator-error.js';

const program = new Command('free-food-finder').description(
  'Operator commands. They work on the database at DATABASE_PATH, also while the server runs.',
);
addImportCommands(program);
addExportCommands(program);
addGeocodingCommands(program);
addModerationCommands(program);
addDatabaseCommands(program);

await program.parseAsync().catch(reportFatalError);
