import { useCursorList } from '../api/useCursorList';
import { PagedTable } from './PagedTable';
import { Panel } from './Panel';

/** A panel with the records of `resource` that match `filter`. */
export function RelatedRecords({ title, resource, filter, columns }) {
  return (
    <Panel title={title} isFlush>
      <PagedTable
        list={useCursorList(resource, filter)}
        columns={columns}
        emptyText="None."
        getRowPath={({ id }) => `/${resource}/${id}`}
      />
    </Panel>
  );
}
