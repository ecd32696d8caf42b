import {z} from 'zod';
import {resourceFieldsSchema} from '../../resources/resource-schemas.js';
import type {SkipReason} from '../import-summary.js';
import type {Rejection, RowContext, Site} from './row-context.js';

export const MISSING_DATE: SkipReason = {
  code: 'missing_date',
  message: 'No date of its own; give the date of the list (--verified-date)',
};

/** Callers have already parsed the phone number, the slowest of the checks. */
const siteFieldsSchema = resourceFieldsSchema.extend({
  phone: z.string().optional(),
});

export function getSource({settings}: RowContext) {
  return {name: settings.sourceName, url: settings.sourceUrl};
}

/** Holds every imported row to the rules of a moderator's edit. */
export function validateSite(
  fields: Record<string, unknown>,
  details: Omit<Site, 'fields'>,
): Site | Rejection {
  const {data, error} = siteFieldsSchema.safeParse(fields);
  if (error) {
    const message = error.issues
      .map(issue => `${issue.path.join('.')}: ${issue.message}`)
      .join('; ');
    const name = String(fields.name ?? '');
    return {name, skipReason: {code: 'malformed_row', message}};
  }
  return {fields: data, ...details};
}
