/** `YYYY-MM-DD`: a day on the calendar, with no time and no time zone. */
export type CalendarDate = string;

/** Milliseconds since 1970, UTC. */
export type Instant = number;
