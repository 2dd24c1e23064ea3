import { formatTimeOfDay, WEEKDAY_NAMES } from '@stowhood/domain/access-hours';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { Stepper } from '../../../components/form/Stepper';
import { Sheet } from '../../../components/overlay/Sheet';
import { Button } from '../../../components/ui/Button';

const STEP_MINUTES = 30;
const TIME_WIDTH = 80;

function convertToMinutes(time) {
  const [hour, minute] = time.split(':').map(Number);
  return hour * minutesInHour + minute;
}

function convertToTime(minutes) {
  return [Math.floor(minutes / minutesInHour), minutes % minutesInHour]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function formatMinutes(minutes) {
  return formatTimeOfDay(convertToTime(minutes), { showsZeroMinutes: true });
}

export function DailyHoursSheet({ entry, isVisible, onChange, onCopyToAllDays, onClose }) {
  const openingMinutes = convertToMinutes(entry.opensAt);
  const closingMinutes = convertToMinutes(entry.closesAt);

  return (
    <Sheet
      title={`${WEEKDAY_NAMES[entry.day]} hours`}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          <Button label="Done" onPress={onClose} />
          <Button label="Use for all open days" variant="quiet" onPress={onCopyToAllDays} />
        </>
      }
    >
      <Stepper
        label="From"
        value={openingMinutes}
        min={0}
        max={closingMinutes - STEP_MINUTES}
        step={STEP_MINUTES}
        formatValue={formatMinutes}
        valueWidth={TIME_WIDTH}
        onChange={(minutes) => onChange({ opensAt: convertToTime(minutes) })}
      />
      <Stepper
        label="Until"
        value={closingMinutes}
        min={openingMinutes + STEP_MINUTES}
        max={minutesInDay}
        step={STEP_MINUTES}
        formatValue={formatMinutes}
        valueWidth={TIME_WIDTH}
        onChange={(minutes) => onChange({ closesAt: convertToTime(minutes) })}
      />
    </Sheet>
  );
}
