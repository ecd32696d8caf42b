import type {components} from '../../services/api/schema.generated';

const LEADING_NUMBER_PATTERN = /^(\d+)\S*\s/;

/** True when `text` is a street address of which only the ZIP code or the city was found. */
export function isApproximateMatch(
  text: string,
  {label, precision}: components['schemas']['GeocodeResult'],
): boolean {
  const leadingNumber = LEADING_NUMBER_PATTERN.exec(text.trim())?.[1];
  // In "45402 Dayton", the leading number is the label's ZIP code, not a house number.
  return (
    precision !== 'address' &&
    leadingNumber !== undefined &&
    !label.endsWith(` ${leadingNumber}`)
  );
}
