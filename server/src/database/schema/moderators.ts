import {sqliteTable, text} from 'drizzle-orm/sqlite-core';

export const moderators = sqliteTable('moderators', {
  /** Lowercase. */
  email: text('email').primaryKey(),
  /** Null while the account is disabled. */
  passwordHash: text('password_hash'),
});
