import {getText, type MappedRow} from '../columns/map-row.js';
import {areSimilarNames, isGenericName} from '../site-names.js';
import {isAddressText} from './address.js';
import {toReadableName} from './text.js';

/** Adds `detail` unless `name` already says it. */
function qualifyName(name: string, detail: string): string {
  return name && detail && !areSimilarNames(name, detail)
    ? `${name} – ${detail}`
    : name || detail;
}

/**
 * The site's own name. Its organization is added to a name such as "Food Bank",
 * and to the name of a building that hosts the program.
 */
export function composeName(row: MappedRow): string {
  const [name, organization, location, venue, program] = (
    ['name', 'organization', 'location', 'venue', 'program'] as const
  ).map(field => toReadableName(getText(row, field)));
  const building = isAddressText(location) ? '' : location;
  const siteName = name || building;
  if (!siteName) {
    return qualifyName(organization || program, venue);
  }
  if (organization && isGenericName(siteName)) {
    const fullName = organization.toLowerCase().includes(siteName.toLowerCase())
      ? organization
      : `${organization} ${siteName}`;
    return qualifyName(fullName, venue);
  }
  return qualifyName(siteName, name ? venue : organization);
}
