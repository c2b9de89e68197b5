const NUMBER_FORMAT = new Intl.NumberFormat('en');
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

/** `formatCount(1200, 'pixel')` returns "1,200 pixels". */
export function formatCount(count: number, noun: string): string {
  return `${NUMBER_FORMAT.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns the time for a timestamp of today, and the date for any other. */
export function formatTimestamp(isoTimestamp: string): string {
  const date = new Date(isoTimestamp);
  const isToday = date.toDateString() === new Date().toDateString();
  return isToday ? TIME_FORMAT.format(date) : DATE_FORMAT.format(date);
}
