const STYLES = {
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  medium: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
};

const formatters = new Map();

/** Writes out a `yyyy-mm-dd` date. It names a day, not an instant, so no time zone may shift it. */
export function formatDate(date, language, style = 'medium') {
  const key = `${language} ${style}`;
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.DateTimeFormat(language, { ...STYLES[style], timeZone: 'UTC' }));
  }
  return formatters.get(key).format(new Date(`${date}T12:00:00Z`));
}

/** "18:00–19:00" */
export function formatHours({ startTime, durationMin }) {
  const end = new Date(Date.parse(`2000-01-01T${startTime}:00Z`) + durationMin * 60_000);
  return `${startTime}–${end.toISOString().slice(11, 16)}`;
}
