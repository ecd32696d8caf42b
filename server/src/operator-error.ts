import {findStorageFault} from './database/storage-errors.js';

/**
 * A failure that the operator can correct, such as a bad setting or file.
 * The entry points print its message without a stack trace.
 */
export class OperatorError extends Error {
  static wrap(failedAction: string, cause: unknown): OperatorError {
    const reason =
      findStorageFault(cause)?.message ??
      (cause instanceof Error ? cause.message : cause);
    return new OperatorError(`${failedAction}: ${reason}`);
  }
}

/** Prints the error that ends a command or the server's start-up. */
export function reportFatalError(error: unknown): void {
  const isSystemError = error instanceof Error && 'syscall' in error;
  const knownError =
    error instanceof OperatorError || isSystemError
      ? error
      : findStorageFault(error);
  console.error(knownError ? `error: ${knownError.message}` : error);
  process.exitCode = 1;
}
