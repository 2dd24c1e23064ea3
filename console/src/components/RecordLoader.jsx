import { useGetOne } from 'react-admin';
import { QueryState } from './QueryState';

/** Loads one record for `children`, a function. */
export function RecordLoader({ resource, id, children }) {
  return <QueryState query={useGetOne(resource, { id })}>{children}</QueryState>;
}
