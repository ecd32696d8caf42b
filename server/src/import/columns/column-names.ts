/**
 * The usual names of each field's column, in lower case without separators.
 * Where a row has several columns for one field, the earlier name wins.
 */
const COLUMN_NAMES = {
  id: 'siteid locationid id globalid guid uuid uniqueid fnsid agencyref ref',
  name: `sitename locationname pantryname name facilityname nameofsite site
    pantry foodpantry programname resourcename businessname placename title
    facility nombre`,
  organization: `organizationname agencyname organization organisation agency
    orgname org providername provider partnername partneragency partner operator
    sponsoringorganization sponsorname sponsor company foodbankname foodbank`,
  program: 'program',
  venue: 'venue',
  location: 'location',
  address: `streetaddress address1 addressline1 line1 addr1 street1 address
    street addressstreet addr fulladdress addressfull formattedaddress add
    direccion`,
  houseNumber: 'housenumber streetnumber',
  street: 'streetname',
  address2:
    'address2 addressline2 line2 addr2 street2 streetaddress2 suite unit',
  city: 'city cityname town citytown addresscity locality municipality ciudad',
  state: `state statecode stateabbr stateprovince statename addressstate st
    estado`,
  zip: `zip zipcode zip5 postalcode postcode zippostalcode addresszip
    addresszipcode addresspostalcode codigopostal`,
  cityStateZip: 'citystatezip citystatezipcode citystate',
  lat: 'latitude lat latitud',
  lng: 'longitude lng lon long longitud',
  x: 'x pointx xcoord xcoordinate',
  y: 'y pointy ycoord ycoordinate',
  coordinates: `coordinates coords latlng latlon latlong latitudelongitude gps
    geometry thegeom geom wkt point geolocation georeference geocodedcolumn
    location1`,
  precision: 'coordinateprecision geocodeprecision accuracytype addrtype',
  type: `type foodresourcetype resourcetype servicetype servicetypes category
    categories typeofservice typeofprogram providertype facilitytype kind tipo`,
  services: `services service servicesoffered servicesprovided programs mealtype
    mealtypes mealsserved mealtypesserved foodformat`,
  phone: `phone phonenumber phone1 phoneno telephone telephonenumber tel
    businessphone telefono`,
  email: 'email emailaddress',
  website: 'website websiteurl web weburl webaddress webpage homepage url link',
  languages: 'languages language languagesspoken spokenlanguages idiomas',
  eligibility: `eligibility eligibilityrequirements eligibilitycriteria
    eligibilitynotes whotheyserve whoweserve whoiseligible whoisserved serves
    audience population populationserved populationsserved targetpopulation
    clientsserved opento ages agesserved agegroup requirements restrictions`,
  status: 'status operationalstatus operatingstatus currentstatus',
  access: 'access',
  fee: 'fee fees cost price charge',
  notes: `notes note comments comment description details remarks instructions
    info information additionalinfo additionalinformation`,
  qualifier: 'qualifier',
  startDate: `startdate datestart datefrom begindate seasonstart seasonopen
    seasonstartdate opendate openingdate validfrom`,
  endDate: `enddate dateend dateto seasonend seasonclose seasonenddate closedate
    closingdate validto`,
  verifiedDate: `verifieddate dateverified lastverified lastverifieddate
    datelastverified verificationdate dateofverification verifiedon verifiedat
    lastchecked checkdate lastconfirmed assureddate`,
  updatedDate: `updateddate dateupdated lastupdated lastupdate lastupdateddate
    updated updatedat updatedon updatedate lastmodified modified datemodified
    modifieddate editdate edited lastediteddate asof asofdate`,
  worksheet: 'worksheet',
};

export type Field = keyof typeof COLUMN_NAMES;

interface FieldMatch {
  field: Field;
  /** Lower wins. */
  rank: number;
}

export const FIELDS = Object.keys(COLUMN_NAMES) as Field[];

/** Words that do not change which field a column holds, as in "Site Phone". */
const MODIFIERS =
  'site|agency|program|pantry|food|location|facility|organization|org|partner|provider|physical|shipping|distribution|dist|public|main|primary|final|geo|google|gps|coordinates|position';
const MODIFIER_PATTERN = new RegExp(`^(${MODIFIERS})+|(${MODIFIERS})$`, 'g');
const SCHEDULE_TERM_PATTERN =
  /(sun|mon|tues|wednes|thurs|fri|satur|week)?days?|hours|week(end)?s?|times?|month|of|operation|open|close|start|end|breakfast|lunch|dinner|supper|snack|am|pm|pantry|meal/g;
const MODIFIED_RANK = 100;
const TRUNCATED_RANK = 200;
/** Shapefiles cut column names to this length. */
const TRUNCATED_LENGTH = 10;

const MATCHES_BY_NAME = new Map(
  FIELDS.flatMap(field =>
    COLUMN_NAMES[field]
      .split(/\s+/)
      .map((name, rank): [string, FieldMatch] => [name, {field, rank}]),
  ),
);

/** Splits a word such as "daysofoperation" that consists of schedule terms. */
function splitCompound(word: string): string[] {
  const terms = word.match(SCHEDULE_TERM_PATTERN) ?? [];
  return terms.join('') === word ? terms : [word];
}

/** "siteAddress2" and "SITE_ADDRESS_2" are both `site address 2`. */
export function splitColumnName(column: string): string[] {
  const text = column
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase();
  return (text.match(/[a-z]+|\d+/g) ?? []).flatMap(splitCompound);
}

function findTruncatedMatch(prefix: string): FieldMatch | undefined {
  const [, match] =
    [...MATCHES_BY_NAME].find(([name]) => name.startsWith(prefix)) ?? [];
  return match && {...match, rank: match.rank + TRUNCATED_RANK};
}

export function matchColumnName(column: string): FieldMatch | undefined {
  const name = splitColumnName(column).join('');
  const exactMatch = MATCHES_BY_NAME.get(name);
  if (exactMatch) {
    return exactMatch;
  }
  const match = MATCHES_BY_NAME.get(name.replace(MODIFIER_PATTERN, ''));
  if (match) {
    return {...match, rank: match.rank + MODIFIED_RANK};
  }
  return column.length === TRUNCATED_LENGTH && /^[a-z]\w+$/i.test(column)
    ? findTruncatedMatch(name)
    : undefined;
}
