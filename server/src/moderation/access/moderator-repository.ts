import {eq} from 'drizzle-orm';
import type {Database} from '../../database/open-database.js';
import {moderators} from '../../database/schema/moderators.js';
import {OperatorError} from '../../operator-error.js';
import {emailSchema} from '../../resources/field-schemas.js';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  hashPassword,
} from './passwords.js';

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function matchEmail(email: string) {
  return eq(moderators.email, normalizeEmail(email));
}

/** Undefined for an unknown or disabled moderator. */
export function findPasswordHash(
  database: Database,
  email: string,
): string | undefined {
  const row = database.select().from(moderators).where(matchEmail(email)).get();
  return row?.passwordHash ?? undefined;
}

async function storePassword(
  database: Database,
  email: string,
  password: string,
): Promise<void> {
  const {length} = password;
  if (length < MIN_PASSWORD_LENGTH || length > MAX_PASSWORD_LENGTH) {
    throw new OperatorError(
      `The password has ${length} characters; expected ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH}`,
    );
  }
  const passwordHash = await hashPassword(password);
  database
    .insert(moderators)
    .values({email: normalizeEmail(email), passwordHash})
    .onConflictDoUpdate({target: moderators.email, set: {passwordHash}})
    .run();
}

/** Also enables a disabled moderator again. */
export async function createModerator(
  database: Database,
  email: string,
  password: string,
): Promise<void> {
  if (!emailSchema.safeParse(email).success) {
    throw new OperatorError(`EMAIL (${email}) is not an e-mail address`);
  }
  if (findPasswordHash(database, email)) {
    throw new OperatorError(
      `Moderator ${email} already exists; use reset-password to change the password`,
    );
  }
  await storePassword(database, email, password);
}

export async function resetPassword(
  database: Database,
  email: string,
  password: string,
): Promise<void> {
  if (!findPasswordHash(database, email)) {
    throw new OperatorError(
      `Moderator ${email} is unknown or disabled; use create-moderator`,
    );
  }
  await storePassword(database, email, password);
}

export function disableModerator(database: Database, email: string): void {
  const {changes: rowCount} = database
    .update(moderators)
    .set({passwordHash: null})
    .where(matchEmail(email))
    .run();
  if (rowCount === 0) {
    throw new OperatorError(`Moderator ${email} is unknown`);
  }
}
