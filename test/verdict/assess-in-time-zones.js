// Runs in a child process, because setting TZ has no effect inside jest.
// Reads scans as JSON from stdin and prints their assessments.
const { readFileSync } = require('node:fs');
const {
  assessDocument,
} = require('../../src/screening/verdict/assess-document');
const { toLocalDate } = require('../../src/services/clock/local-time');

const scans = JSON.parse(readFileSync(0, 'utf8'));
const assessments = scans.map(({ timeZone, timeMs, dob, expiry }) => {
  process.env.TZ = timeZone;
  const policy = { today: toLocalDate(timeMs), minAge: 21 };
  return assessDocument({ dob, expiry, flags: [] }, policy);
});
console.log(JSON.stringify(assessments));
