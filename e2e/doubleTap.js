import assert from 'node:assert/strict';
import { scenario } from './scenario';
import { doubleTap, touch } from './touch';

const backButton = ({ page }) => page.getByRole('button', { name: 'Back' });
const position = async phone => Number(/(\d+) of \d+ in/.exec(await phone.byId('close-up').innerText())[1]);

scenario('a double tap on "I understand" opens the dashboard', { installed: false }, async phone => {
  await doubleTap(phone, phone.byText('I understand'));
  assert.equal(await phone.byId('tab-dashboard').getAttribute('aria-selected'), 'true');
  assert.equal(await backButton(phone).count(), 0);
});

scenario(
  'a double tap on a tile or on Back moves one screen, and on Next two steps',
  {},
  async (phone, page) => {
    await doubleTap(phone, phone.byId('tile-frequency'));
    assert.equal(await phone.byId('range-24h').getAttribute('aria-checked'), 'true');
    assert.equal(await page.getByTestId(/^(close-up|readout)$/).count(), 0);

    await page.getByLabel('Latest first').tap();
    await doubleTap(phone, phone.byId('excursion'));
    assert.equal(await phone.byId('readout').count(), 0);
    const before = await position(phone);
    await doubleTap(phone, page.getByLabel('Next excursion'));
    assert.equal(await position(phone), before + 2);

    await doubleTap(phone, backButton(phone).last());
    await phone.byId('range-24h').waitFor();
  },
);

scenario('a double tap on Undo opens nothing under it', { height: 260, width: 250 }, async phone => {
  for (let count = 0; count < 2; count++) {
    await phone.byText('Save snapshot').tap();
    await phone.page.waitForTimeout(1200);
  }
  await phone.byId('tab-snapshots').tap();
  const swiping = await touch(phone, phone.page.getByTestId('snapshot-row').first(), 0.9);
  await swiping.move(-180, 0);
  await swiping.lift();
  await doubleTap(phone, phone.byText('Undo'));
  assert.equal(await phone.page.getByTestId('snapshot-row').count(), 2);
  assert.equal(await backButton(phone).count(), 0);
});
