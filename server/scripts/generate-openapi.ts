import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {buildApp} from '../src/app.js';
import {openDatabase} from '../src/database/open-database.js';

const app = await buildApp({database: openDatabase(':memory:')});
await app.ready();
await writeFile(
  join(import.meta.dirname, '../openapi.json'),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await app.close();
