const degreesFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 20 });

/** Never in exponent notation, which neither GPX nor iCalendar allows. */
export function formatDegrees(degrees: number): string {
  return degreesFormat.format(degrees);
}
