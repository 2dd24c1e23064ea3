/** The only source of the current time for business rules, in SQL too. */
export class Clock {
  now() {
    return new Date();
  }
}
