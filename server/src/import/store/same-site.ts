import type {Database} from '../../database/open-database.js';
import {parseStreetAddress} from '../../geocoding/street-names.js';
import {getDistanceKm} from '../../resources/geometry.js';
import {createResourceRepository} from '../../resources/resource-repository.js';
import type {
  Resource,
  ResourceFields,
} from '../../resources/resource-schemas.js';
import {
  areSimilarNames,
  getNameKey,
  haveCommonWord,
  isGenericName,
} from '../site-names.js';

type SiteIdentity = Pick<
  ResourceFields,
  'name' | 'type' | 'address' | 'lat' | 'lng' | 'phone'
>;

/** Two geocoders can put one address this far apart. */
export const SAME_ADDRESS_KM = 0.5;
export const SAME_BLOCK_KM = 0.15;
const SAME_BUILDING_KM = 0.03;

/** Undefined when either address has no house number. */
export function hasSameAddress(...sites: SiteIdentity[]): boolean | undefined {
  const [first, second] = sites.map(({address}) =>
    parseStreetAddress(address.line1),
  );
  return (
    first &&
    second &&
    first.houseNumber === second.houseNumber &&
    first.street.key === second.street.key
  );
}

function hasSamePhone(first: SiteIdentity, second: SiteIdentity): boolean {
  return first.phone !== undefined && first.phone === second.phone;
}

/** One source's school program is another's meal site for children. */
function hasCompatibleType(...sites: SiteIdentity[]): boolean {
  const [first, second] = sites.map(({type}) =>
    type === 'school_program' ? 'meal_site' : type,
  );
  return first === second || first === 'other' || second === 'other';
}

/**
 * A seniors' lunch and a lunch for everyone are two programs. Under one name,
 * they are one program whose audience a source leaves out.
 */
function hasCompatibleAudience(...sites: ResourceFields[]): boolean {
  const [first, second] = sites.map(({audience}) =>
    audience === 'restricted' ? undefined : audience,
  );
  return (
    first === second ||
    (!(first && second) &&
      getNameKey(sites[0].name) === getNameKey(sites[1].name))
  );
}

export function isSameOrganization(first: SiteIdentity, second: SiteIdentity) {
  return (
    areSimilarNames(first.name, second.name) || hasSamePhone(first, second)
  );
}

function isSameVenue(first: SiteIdentity, second: SiteIdentity): boolean {
  const distanceKm = getDistanceKm(first, second);
  const isSameAddress = hasSameAddress(first, second);
  if (isSameOrganization(first, second)) {
    return distanceKm <= (isSameAddress ? SAME_ADDRESS_KM : SAME_BLOCK_KM);
  }
  // A name such as "Food Pantry" fits whichever site is at that address.
  const isUnnamed = isGenericName(first.name) || isGenericName(second.name);
  return isSameAddress
    ? distanceKm <= SAME_ADDRESS_KM &&
        (isUnnamed || haveCommonWord(first.name, second.name))
    : isSameAddress === undefined &&
        isUnnamed &&
        distanceKm <= SAME_BUILDING_KM;
}

/** Whether two sources describe one program, each in its own words. */
export function isSameSite(
  first: ResourceFields,
  second: ResourceFields,
): boolean {
  return (
    hasCompatibleType(first, second) &&
    hasCompatibleAudience(first, second) &&
    isSameVenue(first, second)
  );
}

/** Whether two rows of one source have the same name, type and position. */
export function isSameRow(first: SiteIdentity, second: SiteIdentity): boolean {
  const isSameAddress = hasSameAddress(first, second);
  return (
    first.type === second.type &&
    getNameKey(first.name) === getNameKey(second.name) &&
    isSameAddress !== false &&
    getDistanceKm(first, second) <=
      (isSameAddress ? SAME_BLOCK_KM : SAME_BUILDING_KM)
  );
}

/** Whether a row that kept its id can be the same site, renamed or moved. */
export function isSuccessor(first: SiteIdentity, second: SiteIdentity) {
  return (
    isSameOrganization(first, second) ||
    getDistanceKm(first, second) <= SAME_ADDRESS_KM
  );
}

/**
 * Resources to compare before adding `site`, nearest first, closed ones
 * included. A moderator decides, so the test is looser than `isSameSite`.
 */
export function findLikelyDuplicates(
  database: Database,
  site: SiteIdentity,
): Resource[] {
  return createResourceRepository(database)
    .findResourcesNear(site, SAME_ADDRESS_KM)
    .filter(
      resource =>
        isSameOrganization(site, resource) ||
        hasSameAddress(site, resource) ||
        getDistanceKm(site, resource) <= SAME_BUILDING_KM,
    );
}
