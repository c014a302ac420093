// A date is a local day written `yyyy-mm-dd`, so dates compare as strings.

const two = (number) => String(number).padStart(2, '0');

export const dateOf = (moment) =>
  `${moment.getFullYear()}-${two(moment.getMonth() + 1)}-${two(moment.getDate())}`;

export const timeOf = (moment) => `${two(moment.getHours())}:${two(moment.getMinutes())}`;

export const stampOf = (moment) =>
  `${dateOf(moment)} ${timeOf(moment)}:${two(moment.getSeconds())}`;

/** The moment at which local clocks show `time` on `date`. */
export function momentOf(date, time = '12:00') {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, ...time.split(':').map(Number));
}

export function addDays(date, days) {
  const noon = momentOf(date);
  noon.setDate(noon.getDate() + days);
  return dateOf(noon);
}

/** 1 is Monday, 7 is Sunday. */
export const weekdayOf = (date) => momentOf(date).getDay() || 7;
