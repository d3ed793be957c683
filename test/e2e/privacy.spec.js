import { expect, test } from './support/fixtures';
import { expectVerdict } from './support/result-assertions';

// Each scans a genuine document from pixels and returns its fields.
const SCAN_FLOWS = {
  'Quick Scan': (_app, phone) => phone.showLicense('of-age'),

  'Deep Scan': async (app, phone) => {
    await app.getByRole('radio', { name: 'Deep' }).click();
    const license = await phone.showLicense('of-age');
    await app.getByText('Deep Scan: barcode read').waitFor();
    await phone.showFront('genuine');
    return license;
  },

  passport: async (app, phone) => {
    await app.getByRole('radio', { name: 'Passport' }).click();
    return phone.showPassport('genuine');
  },
};

// Smaller than any legible image of a document.
const MAX_STORED_LENGTH = 5000;

test.describe('6. No images kept', () => {
  for (const [flowName, scanDocument] of Object.entries(SCAN_FLOWS)) {
    test(flowName, async ({ app, phone }) => {
      await phone.completeFirstLaunch();
      const { lastName, documentNumber } = await scanDocument(app, phone);
      await expectVerdict(app, 'PASS');
      await expect
        .poll(async () => JSON.stringify(await phone.dumpStorage()))
        .toContain(lastName);

      const storage = await phone.dumpStorage();
      expect([storage.files, storage.indexedDB, storage.caches]).toEqual([
        [],
        [],
        {},
      ]);
      const storedText = JSON.stringify(storage);
      expect(storedText.length).toBeLessThan(MAX_STORED_LENGTH);
      expect(storedText).not.toContain(documentNumber);
      expect(storedText).not.toMatch(
        /data:image|ANSI |DBB\d{8}|EXAMPLE ROW|P<USA/,
      );
    });
  }
});
