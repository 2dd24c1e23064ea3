/* global ErrorUtils */

/**
 * Calls `listener(error)` for an uncaught error that would close a release build, and logs that
 * error instead. Returns a function that unsubscribes.
 */
export function subscribeToFatalErrors(listener) {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    defaultHandler(error, false);
    if (isFatal) listener(error);
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}
