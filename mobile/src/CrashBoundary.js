import { useEffect } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { clearPersistedQueries } from './api/queryPersistence';
import { ignoreLaunchLink } from './navigation/linking';
import { usePlatform } from './platform/usePlatform';
import { CrashScreen } from './screens/CrashScreen';

function prepareRestart() {
  clearPersistedQueries();
  ignoreLaunchLink();
}

function FatalErrorListener() {
  const { subscribeToFatalErrors } = usePlatform();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => subscribeToFatalErrors(showBoundary), [subscribeToFatalErrors, showBoundary]);
  return null;
}

/** Shows the recovery screen after an error in a render, an event handler or a timer. */
export function CrashBoundary({ children }) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={prepareRestart}>
      <FatalErrorListener />
      {children}
    </ErrorBoundary>
  );
}
