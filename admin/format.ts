export function formatNumber(count: number): string {
  return count.toLocaleString('en-US');
}

/** `noun` is singular, and takes an "s" in the plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
