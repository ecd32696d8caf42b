import {OperatorError} from '../operator-error.js';

/** The refusal of a whole file. The message tells the operator what to correct. */
export class ImportError extends OperatorError {}
