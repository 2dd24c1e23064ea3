import SearchOutlined from '@mui/icons-material/SearchOutlined';
import { Card, InputAdornment, Stack, TextField, Typography } from '@mui/material';
import { validateText } from '@stowhood/domain/field-rules';
import { formatCappedCount, STAFF_RULES } from '@stowhood/domain/staff-rules';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebouncedEvent } from 'react-admin';
import { Navigate } from 'react-router-dom';
import { useCursorList } from '../api/useCursorList';
import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { PagedTable } from './PagedTable';
import { Segments } from './Segments';
import { useUrlFilter } from './useUrlFilter';

const SEARCH_DEBOUNCE_MS = 250;

/** A searchable table. `views` is as in QueuePage, and `children` are further filter controls. */
export function SearchPage({ resource, title, searchHint, views, children, ...tableProps }) {
  const [filter, updateFilter] = useUrlFilter();
  const [searchError, setSearchError] = useState();
  // The text on which Enter was pressed, until its results arrive or the text changes.
  const [submittedText, setSubmittedText] = useState(null);
  const list = useCursorList(resource, filter, { placeholderData: keepPreviousData });

  const applySearch = useDebouncedEvent((text) => {
    const error = text && validateText(text, STAFF_RULES.search);
    setSearchError(error);
    if (!error) updateFilter({ q: text });
  }, SEARCH_DEBOUNCE_MS);

  function changeSearch({ target }) {
    setSubmittedText(null);
    applySearch(target.value.trim());
  }

  function submitOnEnter({ key, target }) {
    if (key !== 'Enter') return;
    applySearch.flush();
    setSubmittedText(target.value.trim());
  }

  if (submittedText === filter.q && !list.query.isFetching) {
    const onlyResultPath = list.rows.length === 1 && tableProps.getRowPath?.(list.rows[0]);
    if (onlyResultPath) return <Navigate to={onlyResultPath} />;
    setSubmittedText(null);
  }

  return (
    <Page title={title}>
      <Stack direction="row" alignItems="center" gap={1.5} flexWrap="wrap">
        <TextField
          type="search"
          size="small"
          placeholder={searchHint}
          defaultValue={filter.q}
          onChange={changeSearch}
          onKeyDown={submitOnEnter}
          slotProps={{
            htmlInput: { 'aria-label': 'Search' },
            input: {
              startAdornment: (
                <InputAdornment position="start">
                  <SearchOutlined fontSize="small" />
                </InputAdornment>
              ),
            },
          }}
          sx={{ width: 420 }}
          autoFocus
        />
        {views && (
          <Segments
            label="View"
            options={{ '': 'All', ...views }}
            value={filter.view ?? ''}
            onChange={(view) => updateFilter({ view })}
          />
        )}
        {children}
        <Typography role="status" color="textSecondary" sx={{ ml: 'auto' }}>
          {searchError || (list.totalCount > 0 && `${formatCappedCount(list.totalCount)} found`)}
        </Typography>
      </Stack>
      <Card>
        {list.totalCount === 0 ? (
          <EmptyState
            Icon={SearchOutlined}
            title="Nothing found"
            message="Check the spelling, or clear a filter."
          />
        ) : (
          <PagedTable list={list} {...tableProps} />
        )}
      </Card>
    </Page>
  );
}
