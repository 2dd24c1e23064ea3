import { Table, TableBody, TableCell, TableHead, TableRow, Typography } from '@mui/material';
import { useNavigate } from 'react-router-dom';

/** `columns` is a list of `{ label, render(row), width?, align? }`. */
export function RecordTable({ columns, rows, emptyText, getRowPath }) {
  const navigate = useNavigate();
  if (rows.length === 0)
    return (
      <Typography color="textSecondary" sx={{ px: 2.5, pt: 1, pb: 2.5 }}>
        {emptyText}
      </Typography>
    );

  // A shortcut for the mouse. Each row also holds a link, for the keyboard.
  function openRow(event, row) {
    if (getRowPath && !event.target.closest('a')) navigate(getRowPath(row));
  }

  return (
    <Table sx={{ tableLayout: 'fixed', '& tbody tr:last-child td': { border: 0 } }}>
      <TableHead>
        <TableRow>
          {columns.map(({ label, width, align }) => (
            <TableCell key={label} align={align} sx={{ width }}>
              {label}
            </TableCell>
          ))}
        </TableRow>
      </TableHead>
      <TableBody>
        {rows.map((row) => (
          <TableRow
            key={row.id}
            hover={Boolean(getRowPath)}
            onClick={(event) => openRow(event, row)}
            sx={{ cursor: getRowPath && 'pointer' }}
          >
            {columns.map(({ label, align, render }) => (
              <TableCell key={label} align={align} sx={{ overflowWrap: 'break-word' }}>
                {render(row)}
              </TableCell>
            ))}
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
