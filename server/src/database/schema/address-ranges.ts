import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** The house numbers on one side of a street segment, from TIGER/Line ADDRFEAT. */
export const addressRanges = sqliteTable(
  'address_ranges',
  {
    countyFips: text('county_fips').notNull(),
    zip: text('zip').notNull(),
    /** As the Census Bureau spells it, such as "E Main St". */
    fullName: text('full_name').notNull(),
    streetKey: text('street_key').notNull(),
    suffix: text('suffix').notNull(),
    direction: text('direction').notNull(),
    /** Both inclusive; see `encodeHouseNumber`. */
    minNumber: integer('min_number').notNull(),
    maxNumber: integer('max_number').notNull(),
    /** 0 for even numbers, 1 for odd and null for both. */
    parity: integer('parity'),
    /** `[lng, lat]` points, from `minNumber` to `maxNumber`. */
    path: text('path', {mode: 'json'}).$type<number[][]>().notNull(),
  },
  table => [
    index('address_ranges_street').on(
      table.streetKey,
      table.zip,
      table.minNumber,
      table.maxNumber,
    ),
    index('address_ranges_county').on(table.countyFips),
  ],
);
