import { Box, Stack, Tooltip, Typography } from '@mui/material';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { formatAmount, formatPrice } from '@stowhood/domain/money';

export function ChargesChart({ days }) {
  const maxCents = Math.max(...days.map(({ chargedCents }) => chargedCents));
  return (
    <div>
      <Typography
        variant="body2"
        color="textSecondary"
        sx={{ borderBottom: '1px dashed', borderColor: 'tokens.fieldBorder', pb: 0.5 }}
      >
        {maxCents > 0 ? formatPrice(maxCents) : 'No charges yet'}
      </Typography>
      <Stack
        role="list"
        aria-label="Charges by day"
        direction="row"
        gap={0.75}
        sx={{ height: 222 }}
      >
        {days.map(({ date, chargedCents }) => (
          <Tooltip
            key={date}
            title={`${formatCalendarDate(date)}: ${formatAmount(chargedCents)}`}
            followCursor
          >
            <Stack
              role="listitem"
              justifyContent="flex-end"
              sx={{ flex: 1, '&:hover': { opacity: 0.75 } }}
            >
              <Box
                sx={{
                  minHeight: 3,
                  borderRadius: '5px 5px 2px 2px',
                  bgcolor: chargedCents > 0 ? 'primary.main' : 'divider',
                }}
                style={{ height: `${(100 * chargedCents) / (maxCents || 1)}%` }}
              />
            </Stack>
          </Tooltip>
        ))}
      </Stack>
      <Stack direction="row" justifyContent="space-between" sx={{ mt: 1 }}>
        <Typography variant="body2" color="textSecondary">
          {formatCalendarDate(days[0].date, 'MMM d')}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          Today (UTC)
        </Typography>
      </Stack>
    </div>
  );
}
