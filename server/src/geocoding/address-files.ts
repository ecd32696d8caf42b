import type {Address} from '../resources/resource-schemas.js';
import {readGazetteerRows} from './gazetteer-files.js';
import {createLazyGetter} from './lazy.js';
import {findLocality} from './localities.js';
import {findSearchArea} from './search-area.js';

interface AddressFile {
  fileName: string;
  /** Such as "Montgomery, OH". */
  county: string;
}

/** The TIGER/Line release whose county codes the gazetteer uses. */
const TIGER_YEAR = 2024;

const getCountyLabels = createLazyGetter(
  () => new Map(readGazetteerRows('counties')),
);

/** The county files that `import-addresses` needs in order to locate `address`. */
export function findAddressFiles({
  city,
  state,
  zip,
}: Omit<Address, 'line1'>): AddressFile[] {
  const area = findSearchArea(
    zip,
    state ? findLocality(city, state) : undefined,
  );
  const countyCodes = new Set(area?.zipCodes.map(({countyFips}) => countyFips));
  return [...countyCodes].map(countyFips => ({
    fileName: `tl_${TIGER_YEAR}_${countyFips}_addrfeat.zip`,
    county: getCountyLabels().get(countyFips) ?? countyFips,
  }));
}
