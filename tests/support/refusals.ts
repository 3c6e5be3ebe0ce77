/** Why the server refused the call, or `null` if it did not. */
export function refusalOf(call) {
  return call.then(
    () => null,
    (error) => error.reason ?? error.details?.reason ?? error,
  );
}
