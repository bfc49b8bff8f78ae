import { expect, test } from '../preview';

test('deleting the first row leaves no duplicate of the next one', async ({ preview }) => {
  await preview.open('/timeline', { dataset: 'sample' });
  await preview.tap('Weight', 'radio');
  await expect(preview.getControl(/Salmon kibble/)).toHaveCount(0);
  const rows = preview.getControl(/\d\skg/);
  const [firstText, secondText] = await rows.allTextContents();
  await rows.first().click();
  await preview.tap('Delete');
  await preview.getControl('Weight', 'radio').waitFor();
  await expect(rows.filter({ hasText: firstText })).toHaveCount(0);
  await expect(rows.filter({ hasText: secondText })).toHaveCount(1);
});
