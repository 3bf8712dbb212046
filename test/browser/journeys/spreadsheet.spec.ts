import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { chooseAndPick, fileNamed, tapAndReceiveFile } from '../files/steps';
import { expect, test } from '../fixtures';
import { driveJobs } from '../jobs/jobs-driver';

const SALES_CSV = [
  'Région;Article;Montant (€)',
  'Île-de-France;Café;12,50',
  'Rhône;"Œufs; boîte de 6";3,20',
  'Île-de-France;Crème brûlée;7,25',
  '',
].join('\r\n');
const UTF8_FILE = fileNamed('Ventes été.csv', Buffer.from(`\ufeff${SALES_CSV}`));
const WINDOWS_1252_FILE = fileNamed(
  'Ventes été.csv',
  Buffer.from(createSinglebyteEncoder('windows-1252')(SALES_CSV)),
);

const SCRIPT = `import csv
from collections import Counter

totals = Counter()
for row in csv.DictReader(input_file_text.splitlines(), delimiter=";"):
    totals[row["Région"]] += float(row["Montant (€)"].replace(",", "."))

with open("summary.csv", "w", newline="", encoding="utf-8-sig") as file:
    writer = csv.writer(file, delimiter=";")
    writer.writerow(["Région", "Total (€)"])
    for region, total in totals.items():
        writer.writerow([region, f"{total:.2f}".replace(".", ",")])
`;
const SUGGESTED_EXPRESSION = 'open(input_files[0], encoding="cp1252").read()';
const EXPECTED_SUMMARY = fileNamed(
  'summary.csv',
  Buffer.from('\ufeffRégion;Total (€)\r\nÎle-de-France;19,75\r\nRhône;3,20\r\n'),
);

test('journey: summarise an attached semicolon CSV, and share the result', async ({
  app,
  page,
}) => {
  const { editor, ...jobs } = driveJobs(app);
  async function runWithAttachment(file: typeof UTF8_FILE) {
    await app.tab('main.py').tap();
    await editor.tool('Run').tap();
    await chooseAndPick(app, 'Attach from device', file);
    await expect(jobs.sheet).toContainText('From this tablet');
    await jobs.start();
  }
  async function shareSummary() {
    await jobs.expectStatus('Succeeded');
    await page.getByRole('link', { name: 'summary.csv' }).tap();
    await expect(app.button('Row 1: Île-de-France, 19,75')).toBeVisible();
    return tapAndReceiveFile(app.button('Share summary.csv'));
  }
  await app.launch({ warmPython: true });

  await test.step('write the script', async () => {
    await app.createProject('Ventes');
    await app.openProject('Ventes');
    await app.button('Create main.py').tap();
    await editor.expectActive('main.py');
    await editor.setText(SCRIPT);
  });

  await test.step('UTF-8 with a BOM gives the summary', async () => {
    await runWithAttachment(UTF8_FILE);
    expect(await shareSummary()).toEqual(EXPECTED_SUMMARY);
  });

  await test.step('Windows-1252 fails with a message that gives the fix', async () => {
    await runWithAttachment(WINDOWS_1252_FILE);
    await jobs.expectOutput('inputs/Ventes été.csv is not UTF-8 text');
    await jobs.expectOutput(SUGGESTED_EXPRESSION);
  });

  await test.step('the suggested fix gives the same summary', async () => {
    await editor.setText(SCRIPT.replace('input_file_text', SUGGESTED_EXPRESSION));
    await app.button('Re-run').tap();
    expect(await shareSummary()).toEqual(EXPECTED_SUMMARY);
  });
});
