// An independent implementation of the age rule, on UTC timestamps.

const DAY_MS = 24 * 60 * 60 * 1000;

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Date overflows 29 February to 1 March in a common year, as the age rule does. */
export function addYears(date, yearCount) {
  const result = new Date(date);
  result.setUTCFullYear(result.getUTCFullYear() + yearCount);
  return result.toISOString().slice(0, 10);
}

export function countBirthdays(dob, today) {
  let birthdayCount = 0;
  while (Date.parse(addYears(dob, birthdayCount + 1)) <= Date.parse(today)) {
    birthdayCount += 1;
  }
  return birthdayCount;
}
