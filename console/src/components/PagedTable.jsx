import { QueryState } from './QueryState';
import { RecordTable } from './RecordTable';
import { ShowMoreButton } from './ShowMoreButton';

/** A RecordTable over the result of `useCursorList`. */
export function PagedTable({ list, ...tableProps }) {
  return (
    <>
      <QueryState query={list.query}>
        {() => <RecordTable rows={list.rows} {...tableProps} />}
      </QueryState>
      <ShowMoreButton query={list.query} />
    </>
  );
}
