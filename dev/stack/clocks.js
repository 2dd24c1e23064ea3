import { milliseconds } from 'date-fns/milliseconds';
import { readJsonFile, writeJsonFile } from './json-file.js';

/** Real time plus an offset that is kept in `stateFilePath` across restarts. */
export class OffsetClock {
  constructor(stateFilePath) {
    this.stateFilePath = stateFilePath;
    this.offsetMs = readJsonFile(stateFilePath, 0);
  }

  now() {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time) {
    this.offsetMs = new Date(time) - Date.now();
    writeJsonFile(this.stateFilePath, this.offsetMs);
  }

  /** `duration` is a date-fns duration, such as `{ hours: 48 }`. */
  advanceTime(duration) {
    this.setTime(this.now().getTime() + milliseconds(duration));
  }
}

/** Stands still until it is moved, so that a test can hit a deadline to the millisecond. */
export class ManualClock {
  constructor(time) {
    this.setTime(time);
  }

  now() {
    return new Date(this.epochMs);
  }

  setTime(time) {
    this.epochMs = new Date(time).getTime();
  }

  advanceTime(duration) {
    this.epochMs += milliseconds(duration);
  }
}
