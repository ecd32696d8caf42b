/**
 * A failure that the operator can correct, such as a bad setting or file.
 * The entry points print its message without a stack trace.
 */
export class OperatorError extends Error {}
