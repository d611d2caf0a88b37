/** Formats the date's calendar day in the server's time zone as `YYYY-MM-DD`. */
export function formatCalendarDay(date: Date): string {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}
