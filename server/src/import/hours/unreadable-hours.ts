/** Text with no single certain reading. The entry points turn it into unknown hours. */
export class UnreadableHoursError extends Error {}

export function assertReadable(
  condition: unknown,
  reason: string,
): asserts condition {
  if (!condition) {
    throw new UnreadableHoursError(reason);
  }
}

/** The result of `read`, or undefined when it finds its text unreadable. */
export function tryReading<Result>(read: () => Result): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof UnreadableHoursError) {
      return undefined;
    }
    throw error;
  }
}
