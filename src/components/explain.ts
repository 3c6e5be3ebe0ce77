/** An error whose message was written for a screen. */
export class ExplainedError extends Error {}

/** Words for any error, so that no raw one reaches a screen. */
export function explain(error: unknown): string {
  return error instanceof ExplainedError ? error.message : 'Something went wrong. Try again.';
}
