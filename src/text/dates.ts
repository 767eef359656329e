function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `date` as YYYY-MM-DD in the phone's time zone. */
export function getLocalDate(date: Date = new Date()): string {
  const month = padToTwoDigits(date.getMonth() + 1);
  return `${date.getFullYear()}-${month}-${padToTwoDigits(date.getDate())}`;
}
