import {randomUUID} from 'node:crypto';
import {subHours} from 'date-fns';
import type {Database} from '../src/database/open-database.js';
import {
  createModerator,
  findPasswordHash,
} from '../src/moderation/access/moderator-repository.js';
import {createResourceRepository} from '../src/resources/resource-repository.js';
import {submitSuggestion} from '../src/suggestions/suggestion-repository.js';
import type {SuggestionRequest} from '../src/suggestions/suggestion-schemas.js';

const TEST_LOGIN = {
  email: 'moderator@example.org',
  password: 'sample-password',
};
const DAYTON = {lat: 39.759, lng: -84.192};
const DAYTON_RADIUS_KM = 20;
const HOURS_BETWEEN_SUGGESTIONS = 14;

/** Oldest first. `resourceIds` holds at least four ids. */
function buildSampleSuggestions(
  resourceIds: string[],
): Partial<SuggestionRequest>[] {
  return [
    {
      resourceId: resourceIds[0],
      changes: {
        phone: '+19375550188',
        hours: [
          {day: 2, open: '10:00', close: '14:00'},
          {day: 6, open: '09:00', close: '11:00', weeksOfMonth: [1, 3]},
        ],
      },
      note: 'The sign on the door shows new hours since the holidays.',
    },
    {
      resourceId: resourceIds[1],
      flags: ['closed'],
      note: 'The building is empty and for sale.',
    },
    {resourceId: resourceIds[2], changes: {address: {line1: '48 Linden Ave'}}},
    {
      resourceId: resourceIds[0],
      note: 'The entrance is at the back, by the parking lot.',
    },
    {
      changes: {
        name: 'Wright Street Community Fridge',
        type: 'other',
        address: {
          line1: '310 Wright St',
          city: 'Dayton',
          state: 'OH',
          zip: '45402',
        },
        services: ['produce'],
      },
    },
    {
      resourceId: resourceIds[3],
      flags: ['not_free'],
      note: 'They asked for $5 a bag.',
    },
  ];
}

function seedSuggestions(database: Database): void {
  const resources = createResourceRepository(database).findResourcesNear(
    DAYTON,
    DAYTON_RADIUS_KM,
  );
  const samples = buildSampleSuggestions(resources.map(({id}) => id));
  samples.forEach((sample, index) => {
    const request = {
      installId: randomUUID(),
      localId: randomUUID(),
      changes: {},
      flags: [],
      ...sample,
    };
    const ageHours = (samples.length - index) * HOURS_BETWEEN_SUGGESTIONS;
    submitSuggestion(database, request, subHours(new Date(), ageHours));
  });
}

/** Creates the test login and a review queue on the first run. Call it after seeding the sample sites. */
export async function seedModeration(database: Database): Promise<void> {
  const {email, password} = TEST_LOGIN;
  if (!findPasswordHash(database, email)) {
    await createModerator(database, email, password);
    seedSuggestions(database);
  }
  console.log(`Back office test login: ${email} / ${password}`);
}
