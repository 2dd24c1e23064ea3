import DoneAllOutlined from '@mui/icons-material/DoneAllOutlined';
import { Box, ListItemButton, Stack, Typography } from '@mui/material';
import { formatCappedCount } from '@stowhood/domain/staff-rules';
import { Link, Navigate, useLocation, useMatch, useNavigate } from 'react-router-dom';
import { useCursorList } from '../api/useCursorList';
import { REFRESH_INTERVAL_MS } from '../api/useOverview';
import { EmptyState } from './EmptyState';
import { QueryState } from './QueryState';
import { RecordLoader } from './RecordLoader';
import { Segments } from './Segments';
import { ShortcutKey, useShortcut } from './shortcuts';
import { ShowMoreButton } from './ShowMoreButton';
import { StatusChip } from './StatusChip';
import { TwoLines } from './TwoLines';
import { useUrlFilter } from './useUrlFilter';
import { WaitingTime } from './WaitingTime';

/**
 * A queue beside its selected case. `describeRow(row)` returns `{ title, subtitle }` with a
 * `waitingSince` time or a `status` chip. `CaseView` gets `{ record, onDone }`, where `onDone`
 * opens the next case. `views` maps the values of the API's `view` parameter to labels.
 */
export function QueuePage({ resource, title, emptyText, views, describeRow, CaseView }) {
  const navigate = useNavigate();
  const { search } = useLocation();
  const [{ view }] = useUrlFilter();
  const selectedId = useMatch(`/${resource}/:id`)?.params.id;
  const { query, rows, totalCount } = useCursorList(
    resource,
    { view },
    { refetchInterval: REFRESH_INTERVAL_MS },
  );

  const selectedIndex = rows.findIndex(({ id }) => id === selectedId);
  const previousRow = rows[selectedIndex - 1];
  const nextRow = rows[selectedIndex + 1];
  const buildPath = (row) => `/${resource}/${row?.id ?? ''}${search}`;
  const openNextCase = () => navigate(buildPath(nextRow ?? previousRow));
  useShortcut('j', () => nextRow && navigate(buildPath(nextRow)));
  useShortcut('k', () => previousRow && navigate(buildPath(previousRow)));

  const needsSelection = !selectedId && query.isSuccess;
  return (
    <Stack direction="row" sx={{ height: '100%' }}>
      <Stack
        component="section"
        aria-label={`${title} queue`}
        sx={{ width: 320, flexShrink: 0, borderRight: 1, borderColor: 'divider' }}
      >
        <Stack gap={2} sx={{ p: 2.5, pt: 3, pb: 1.5 }}>
          <Stack direction="row" alignItems="center" gap={1.5}>
            <Typography variant="h1">{title}</Typography>
            {totalCount > 0 && <StatusChip tone="accent" label={formatCappedCount(totalCount)} />}
          </Stack>
          {views && (
            <Segments
              label="View"
              options={views}
              value={view ?? Object.keys(views)[0]}
              onChange={(nextView) => navigate(`/${resource}?view=${nextView}`)}
            />
          )}
        </Stack>
        <Box sx={{ flex: 1, px: 1, overflowY: 'auto' }}>
          <QueryState query={query}>
            {() =>
              rows.map((row) => (
                <QueueRow
                  key={row.id}
                  path={buildPath(row)}
                  isSelected={row.id === selectedId}
                  {...describeRow(row)}
                />
              ))
            }
          </QueryState>
          <ShowMoreButton query={query} />
        </Box>
        <Typography
          variant="body2"
          color="textSecondary"
          sx={{ display: 'flex', alignItems: 'center', px: 2.5, py: 1.5 }}
        >
          Next and previous <ShortcutKey shortcut="j" /> <ShortcutKey shortcut="k" />
        </Typography>
      </Stack>
      <Box key={selectedId} sx={{ flex: 1, minWidth: 0, overflowY: 'auto' }}>
        {selectedId && (
          <RecordLoader resource={resource} id={selectedId}>
            {(record) => <CaseView record={record} onDone={openNextCase} />}
          </RecordLoader>
        )}
        {needsSelection && !query.isFetching && rows.length > 0 && (
          <Navigate to={buildPath(rows[0])} replace />
        )}
        {needsSelection && rows.length === 0 && (
          <EmptyState Icon={DoneAllOutlined} tone="good" title="All clear" message={emptyText} />
        )}
      </Box>
    </Stack>
  );
}

function scrollIntoView(element) {
  element?.scrollIntoView({ block: 'nearest' });
}

function QueueRow({ path, isSelected, title, subtitle, waitingSince, status }) {
  return (
    <ListItemButton
      component={Link}
      to={path}
      ref={isSelected ? scrollIntoView : undefined}
      selected={isSelected}
      aria-current={isSelected}
      sx={{ py: 1.25 }}
    >
      <TwoLines title={title} subtitle={subtitle} />
      {status ? <StatusChip {...status} /> : <WaitingTime since={waitingSince} />}
    </ListItemButton>
  );
}
