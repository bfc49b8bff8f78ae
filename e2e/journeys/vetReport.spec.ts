import { extractText } from 'unpdf';

import { expect, test } from '../preview';

/** The preview's stand-in PDF holds the report's HTML. This prints it to `dist/reports/<name>.pdf`. */
async function printReport(preview, name) {
  const { fileName, content } = await preview.shareFile(preview.t('vetReport.create'));
  const page = await preview.page.context().newPage();
  await page.setContent(content);
  const pdf = await page.pdf({ path: `dist/reports/${name}.pdf`, preferCSSPageSize: true });
  const { text: pages } = await extractText(new Uint8Array(pdf));
  return {
    fileName,
    pages,
    text: pages.join(' ').normalize('NFKC').replace(/\s+/g, ' '),
  };
}

test('the full report has every section in order, as selectable text', async ({ preview }) => {
  await preview.open('/health', { dataset: 'sample' });
  await preview.tap('Vet report');
  const { text, pages } = await printReport(preview, 'full');

  const expectedInOrder = [
    '999 000 012 345 678',
    'Allergies Grass pollen',
    'Active and chronic conditions',
    'Pollen allergy',
    'Current medication',
    'Rabies',
    '20 Jun 2026',
    'Weight (kg)',
    'Illness timeline',
    'Second swab is nearly clear.',
    'Other medication courses',
    '26 of 28 doses given',
    'Lab results and photos',
  ];
  let remainingText = text;
  for (const expected of expectedInOrder) {
    expect(remainingText).toContain(expected);
    remainingText = remainingText.slice(remainingText.indexOf(expected));
  }
  expect(pages.at(-1)).toContain('Photo 2');
});

test('the report of one case leaves out the entries of other cases', async ({ preview }) => {
  await preview.open('/illness/vet-view?caseId=case-ear', { dataset: 'sample' });
  await preview.tap('Vet report');
  const { text } = await printReport(preview, 'one-case');

  expect(text).toContain('Case: Ear infection');
  expect(text).not.toContain('Probiotic paste');
});

test('the file is named after the pet and the date', async ({ preview }) => {
  await preview.open('/vet-report', { dataset: 'emptyPet' });
  const { fileName } = await preview.shareFile('Create PDF');

  expect(fileName).toBe('Mochi-Vet-report-2026-06-14.pdf');
});

test('a pet without records gets one page', async ({ preview }) => {
  await preview.open('/vet-report', { dataset: 'emptyPet' });
  const { pages } = await printReport(preview, 'sparse');

  expect(pages).toHaveLength(1);
});

test('a name that looks like markup is printed as text', async ({ preview }) => {
  await preview.open();
  await preview.tap('Add your first pet');
  await preview.enterText('Name', '</style><b>&"');
  await preview.tap('Save');
  await preview.tap('Health', 'tab');
  await preview.tap('Vet report');
  const { text } = await printReport(preview, 'markup');

  expect(text).toContain('</style><b>&"');
});

test('the longest texts are printed whole', async ({ preview }) => {
  await preview.open('/vet-report', { dataset: 'extreme' });
  const { text } = await printReport(preview, 'extreme');

  // Four texts of 20,000 characters repeat a sentence of 87.
  expect(text.split('winding').length).toBeGreaterThan(4 * 229);
});

test('fifteen years of records leave the due dates on page one', async ({ preview }) => {
  await preview.open('/vet-report', { dataset: 'fifteenYears' });
  const { pages } = await printReport(preview, 'fifteen-years');

  expect(pages[0]).toContain('Rabies');
});

test.describe('in Chinese', () => {
  test.use({ locale: 'zh-CN' });

  test("the report keeps the owner's text", async ({ preview }) => {
    await preview.open('/vet-report?petId=tangyuan', { dataset: 'sample' });
    const { fileName, text } = await printReport(preview, 'chinese');

    expect(fileName).toBe('汤圆-就诊报告-2026-06-14.pdf');
    expect(text).toContain('对阿莫西林过敏');
  });
});
