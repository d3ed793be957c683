import { expect, test } from './support/fixtures';

const GUEST_COUNT = 30;
const HELD_CARD_INDEX = 9;
const HOLD_DURATION_MS = 15000;
const REPEATED_CARD_INDEX = 4;
const REPEATING_GUEST_INDEX = 24;

async function createGuests(phone) {
  const guestKinds = [
    { verdict: 'PASS', action: 'Admit', fields: {} },
    {
      verdict: 'FAIL',
      action: 'Deny',
      fields: { dob: await phone.getDate({ years: -19 }) },
    },
    { verdict: 'REVIEW', action: 'Admit', fields: { isDamaged: true } },
    {
      verdict: 'FAIL',
      action: 'Deny',
      fields: { expiry: await phone.getDate({ days: -1 }) },
    },
    { verdict: 'PASS', action: 'Admit', fields: { jurisdiction: 'ON' } },
  ];
  const guests = Array.from({ length: GUEST_COUNT }, (_, index) => {
    const kind = guestKinds[index % guestKinds.length];
    return {
      ...kind,
      fields: { ...kind.fields, documentNumber: `Q${1000 + index}` },
    };
  });
  guests[REPEATING_GUEST_INDEX] = {
    ...guests[REPEATED_CARD_INDEX],
    action: 'Deny',
  };
  return guests;
}

async function readStoredScans(phone) {
  const storage = await phone.dumpStorage();
  return Object.entries(storage.localStorage)
    .filter(([key]) => key.includes('/scan:'))
    .map(([, json]) => JSON.parse(json))
    .sort((left, right) => left.scannedAt.localeCompare(right.scannedAt));
}

test('30 guests pass through with one tap each', async ({
  app,
  page,
  phone,
}) => {
  test.slow();
  await phone.completeFirstLaunch();
  const guests = await createGuests(phone);
  const banner = app.getByTestId('verdict-banner');
  const repeatNoticeIndexes = [];

  for (const [index, { fields, verdict, action }] of guests.entries()) {
    await phone.showCustomLicense(fields);
    await expect(banner).toContainText(`Scan ${index + 1} ·`);
    await expect(banner).toContainText(verdict);
    if (await app.getByText('Same ID seen earlier').isVisible()) {
      repeatNoticeIndexes.push(index);
    }
    await app.getByRole('button', { name: action }).click();
    await expect(banner).toBeHidden();
    if (index === HELD_CARD_INDEX) {
      await page.waitForTimeout(HOLD_DURATION_MS);
    }
  }

  expect(repeatNoticeIndexes).toEqual([REPEATING_GUEST_INDEX]);
  const expectedDecisions = guests.map(({ action }) =>
    action === 'Admit' ? 'admitted' : 'denied',
  );
  await expect
    .poll(async () => (await readStoredScans(phone)).map(scan => scan.decision))
    .toEqual(expectedDecisions);
});
