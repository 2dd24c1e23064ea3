import {
  abbreviateWeekday,
  formatTimeRange,
  WEEKDAY_NAMES,
  WEEKDAYS_FROM_MONDAY,
} from '@stowhood/domain/access-hours';
import { useState } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../../components/form/Checkbox';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { Button } from '../../../components/ui/Button';
import { ListGroup } from '../../../components/ui/ListGroup';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { DailyHoursSheet } from './DailyHoursSheet';

const DEFAULT_TIMES = { opensAt: '08:00', closesAt: '20:00' };

export const DEFAULT_ACCESS_HOURS = WEEKDAYS_FROM_MONDAY.map((day) => ({ day, ...DEFAULT_TIMES }));

export function WeeklyHours({ accessHours, onChange }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const [editedDay, setEditedDay] = useState();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const findEntry = (day) => accessHours.find((entry) => entry.day === day);
  const editedEntry = findEntry(editedDay);

  function setDayOpen(day, isOpen) {
    const otherEntries = accessHours.filter((entry) => entry.day !== day);
    onChange(isOpen ? [...otherEntries, { day, ...DEFAULT_TIMES }] : otherEntries);
  }

  function editDay(day) {
    setEditedDay(day);
    setIsSheetVisible(true);
  }

  function updateEditedDay(times) {
    onChange(accessHours.map((entry) => (entry === editedEntry ? { ...entry, ...times } : entry)));
  }

  function copyToAllDays() {
    onChange(accessHours.map(({ day }) => ({ ...editedEntry, day })));
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListGroup>
        {WEEKDAYS_FROM_MONDAY.map((day) => {
          const entry = findEntry(day);
          return (
            <View key={day} style={styles.row}>
              <Checkbox
                label={abbreviateWeekday(day)}
                value={Boolean(entry)}
                onChange={(isOpen) => setDayOpen(day, isOpen)}
                style={isNarrow ? styles.fullWidth : styles.day}
              />
              {entry ? (
                <Button
                  label={formatTimeRange(entry)}
                  aria-label={`${WEEKDAY_NAMES[day]}: ${formatTimeRange(entry)}`}
                  variant="quiet"
                  size="small"
                  onPress={() => editDay(day)}
                  style={isNarrow ? styles.fullWidth : styles.hours}
                />
              ) : (
                <Text variant="small" tone="quiet" style={styles.closed}>
                  No visits
                </Text>
              )}
            </View>
          );
        })}
      </ListGroup>
      {editedEntry && (
        <DailyHoursSheet
          entry={editedEntry}
          isVisible={isSheetVisible}
          onChange={updateEditedDay}
          onCopyToAllDays={copyToAllDays}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  day: { flex: 1 },
  hours: { maxWidth: '62%' },
  fullWidth: { width: '100%' },
  closed: { paddingRight: spacing.sm },
}));
