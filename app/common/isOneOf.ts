export function isOneOf<Option>(
  options: readonly Option[],
  value: unknown,
): value is Option {
  return options.some(option => option === value);
}
