import {format, parseISO, subDays} from 'date-fns';
import type {DateRange} from '../../resources/resource-schemas.js';
import {getText, type MappedRow} from '../columns/map-row.js';
import {parseDate} from './dates.js';
import type {RowContext} from './row-context.js';

/** What a row's start and end dates say. At most one property is set. */
export interface Period {
  season?: DateRange;
  /** The time before a site with no end date first opens. */
  closure?: DateRange;
  /** The cells' text, when they are not dates in order. */
  unreadableText?: string;
}

const OPEN_ENDED_PATTERN = /^(ongoing|present|current|year.round|indefinite)$/i;

export function findPeriod(
  row: MappedRow,
  lastVerified: string,
  context: RowContext,
): Period {
  const [startText, endText] = (['startDate', 'endDate'] as const).map(field =>
    getText(row, field).replace(OPEN_ENDED_PATTERN, ''),
  );
  const startDate = parseDate(startText, context);
  const endDate = parseDate(endText, context);
  const isReversed = startDate && endDate && startDate > endDate;
  if (isReversed || (startText && !startDate) || (endText && !endDate)) {
    const limits = [
      startText && `from ${startDate ?? startText}`,
      endText && `until ${endDate ?? endText}`,
    ];
    return {unreadableText: `Open ${limits.filter(Boolean).join(' ')}`};
  }
  if (endDate) {
    const [earliestKnownDate] = [lastVerified, endDate].sort();
    return {season: {startDate: startDate ?? earliestKnownDate, endDate}};
  }
  if (startDate && startDate > context.settings.importDate) {
    const lastClosedDate = format(
      subDays(parseISO(startDate), 1),
      'yyyy-MM-dd',
    );
    return {closure: {startDate: lastVerified, endDate: lastClosedDate}};
  }
  return {};
}
