import { SetMetadata } from '@nestjs/common';

export const TASK_METADATA = Symbol('task');
export const HOURLY = '0 * * * *';
const EVERY_MINUTE = '* * * * *';

/** Marks a provider method as the handler of the job `name`. It may run twice, even at once. */
export function JobHandler(name) {
  return SetMetadata(TASK_METADATA, { name });
}

/** Marks a provider method that the worker runs on `schedule` to act on passed deadlines. */
export function Sweep(name, schedule = EVERY_MINUTE) {
  return SetMetadata(TASK_METADATA, { name, schedule });
}
