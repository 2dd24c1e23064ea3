import { addCalendarDays, getCalendarDate, getStartOfDay } from '@stowhood/domain/calendar-dates';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';

const TIME_ZONE = 'America/Chicago';

/** Collects actions at times before `presentTime`, then runs them in order with the clock set back. */
export class Timeline {
  #events = [];

  constructor(presentTime) {
    this.presentTime = presentTime;
  }

  /** `hour` is the time of day in Chicago, and may have a fraction. */
  getTimeDaysAgo(dayCount, hour) {
    const date = addCalendarDays(getCalendarDate(this.presentTime, TIME_ZONE), -dayCount);
    return addMinutes(getStartOfDay(date, TIME_ZONE), hour * 60);
  }

  getTimeHoursAgo(hourCount) {
    return subHours(this.presentTime, hourCount);
  }

  scheduleAction(time, action) {
    this.#events.push({ time, action });
  }

  async runActions(clock) {
    for (const { time, action } of this.#events.sort((first, second) => first.time - second.time)) {
      // A running clock may already be past `time`, and must not go back.
      clock.setTime(max([time, clock.now()]));
      await action();
    }
  }
}
