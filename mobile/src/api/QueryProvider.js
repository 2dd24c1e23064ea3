import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { useConnectivityMonitor } from './connectivity';
import { createQueryClient } from './queryClient';
import { createPersistOptions } from './queryPersistence';

function ConnectivityMonitor() {
  useConnectivityMonitor();
  return null;
}

/** Provides the query cache of one account. Mount it with `key={userId}`. */
export function QueryProvider({ userId, children }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(userId));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <ConnectivityMonitor />
      {children}
    </PersistQueryClientProvider>
  );
}
