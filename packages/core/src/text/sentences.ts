export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins `items` as "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], conjunction = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Rounds `value` and groups its thousands: 1250.4 gives "1,250". */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

const INTEGER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
