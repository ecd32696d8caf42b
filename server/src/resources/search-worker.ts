// Entry point of a search thread, which has a database connection of its own.
import {workerData} from 'piscina';
import {openDatabase} from '../database/open-database.js';
import {createSearchHandler} from './search-task.js';

export default createSearchHandler(openDatabase(workerData.databasePath));
