/** A fault in the operator's input. Its message is all that the command prints. */
export class ImportError extends Error {}
