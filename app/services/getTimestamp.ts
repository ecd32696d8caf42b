import type {Clock} from './device/deviceServices';

/** The current time as an ISO 8601 instant. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTime()).toISOString();
}
