// Entry point of a search thread, which has a database connection of its own.
import {readDatabasePath} from '../config.js';
import {openDatabase} from '../database/open-database.js';
import {createSearchHandler} from './search-task.js';

export default createSearchHandler(openDatabase(readDatabasePath(process.env)));
