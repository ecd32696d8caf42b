import type {Database} from '../database/open-database.js';

/** What `buildApp` passes to every feature's Fastify plugin. */
export interface RouteOptions {
  database: Database;
  getCurrentTime: () => Date;
}
