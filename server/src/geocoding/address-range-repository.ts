import {and, between, eq, gte, lte, sql} from 'drizzle-orm';
import {runInTransaction, type Database} from '../database/open-database.js';
import {addressRanges} from '../database/schema/address-ranges.js';

export type AddressRange = typeof addressRanges.$inferSelect;

type AddressRangeQuery = {
  streetKey: string;
  minZip: string;
  maxZip: string;
  encodedNumber: number;
};

function prepareSelect(database: Database) {
  return database
    .select()
    .from(addressRanges)
    .where(
      and(
        eq(addressRanges.streetKey, sql.placeholder('streetKey')),
        between(
          addressRanges.zip,
          sql.placeholder('minZip'),
          sql.placeholder('maxZip'),
        ),
        lte(addressRanges.minNumber, sql.placeholder('encodedNumber')),
        gte(addressRanges.maxNumber, sql.placeholder('encodedNumber')),
      ),
    )
    .prepare();
}

function prepareInsert(database: Database) {
  return database
    .insert(addressRanges)
    .values({
      countyFips: sql.placeholder('countyFips'),
      zip: sql.placeholder('zip'),
      fullName: sql.placeholder('fullName'),
      streetKey: sql.placeholder('streetKey'),
      suffix: sql.placeholder('suffix'),
      direction: sql.placeholder('direction'),
      minNumber: sql.placeholder('minNumber'),
      maxNumber: sql.placeholder('maxNumber'),
      parity: sql.placeholder('parity'),
      path: sql.placeholder('path'),
    })
    .prepare();
}

/** Preparing the statement costs several times as much as running it. */
const selectStatements = new WeakMap<
  Database,
  ReturnType<typeof prepareSelect>
>();

export function findAddressRanges(
  database: Database,
  query: AddressRangeQuery,
): AddressRange[] {
  const statement = selectStatements.get(database) ?? prepareSelect(database);
  selectStatements.set(database, statement);
  return statement.all(query);
}

/** Atomically replaces the ranges of one county. */
export function replaceAddressRanges(
  database: Database,
  countyFips: string,
  ranges: AddressRange[],
): void {
  const insert = prepareInsert(database);
  runInTransaction(database, () => {
    database
      .delete(addressRanges)
      .where(eq(addressRanges.countyFips, countyFips))
      .run();
    for (const range of ranges) {
      insert.run(range);
    }
  });
}
