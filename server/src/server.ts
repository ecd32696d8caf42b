import {readConfig} from './config.js';
import {reportFatalError} from './operator-error.js';
import {startServer} from './start-server.js';

try {
  await startServer(readConfig(process.env));
} catch (error) {
  reportFatalError(error);
}
