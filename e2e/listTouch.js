import assert from 'node:assert/strict';
import { FEED_IDS } from '../src/stores/feeds';
import { tilesWith } from '../test/feedLists';
import { scenario } from './scenario';
import { doubleTap, touch } from './touch';

const testIDs = locator => locator.evaluateAll(nodes => nodes.map(node => node.dataset.testid));

scenario(
  'long-press renames, swipe deletes, undo restores, and all of it survives a reload',
  {},
  async (phone, page) => {
    await phone.byText('Save snapshot').tap();
    await phone.byText('Snapshot saved').waitFor();
    await phone.byId('tab-snapshots').tap();

    const pressing = await touch(phone, phone.byId('snapshot-row'));
    await page.getByLabel('Label').waitFor();
    await pressing.lift();
    await page.getByLabel('Label').fill('Windy night');
    await phone.byText('Save').tap();
    await page.getByLabel('Label').waitFor({ state: 'hidden' });

    const swiping = await touch(phone, phone.byId('snapshot-row'), 0.9);
    await swiping.move(-240, 0);
    await swiping.lift();
    await phone.byText('Save a snapshot from the dashboard to compare later').waitFor();
    await phone.byText('Undo').tap();
    await phone.byText('Windy night').waitFor();

    await page.reload();
    await phone.byId('tab-snapshots').tap();
    assert.match(await phone.byId('snapshot-row').innerText(), /^Windy night\s+14 Oct 2026, 18:0\d/);
  },
);

scenario(
  'dragging reorders the tiles, a switch hides one, and both survive a reload',
  {},
  async (phone, page) => {
    await phone.byId('tab-settings').tap();
    // The rows become draggable a moment after they show.
    await page
      .locator(
        '[style*="touch-action"] [data-testid=drag-gas], [style*="touch-action"][data-testid=drag-gas]',
      )
      .waitFor();
    await page.getByLabel('Show Wholesale price').tap();
    const [top, bottom] = await Promise.all(
      ['drag-demand', 'drag-gas'].map(id => phone.byId(id).boundingBox()),
    );
    const finger = await touch(phone, phone.byId('drag-gas'));
    await finger.hold(400);
    await finger.move(0, top.y - bottom.y - 10);
    await finger.hold(400);
    await finger.lift();
    await page.getByLabel(`Reorder Gas storage, 1 of ${FEED_IDS.length}`).waitFor();
    await phone.byId('tab-dashboard').tap();
    await phone.byId('tile-gas').waitFor();

    await page.reload();
    await phone.byId('tile-gas').waitFor();
    assert.deepEqual(
      await testIDs(page.getByTestId(/^tile-/)),
      tilesWith(['gas'], ['price']).map(id => `tile-${id}`),
    );
  },
);

async function saveSnapshots({ page, byText, byId, moveOn }, count) {
  for (let saved = 0; saved < count; saved++) {
    await moveOn(2000);
    // With no place on the screen, a press raises no shield against the next.
    await byText('Save snapshot').dispatchEvent('click');
    await page.waitForTimeout(100);
  }
  await byId('tab-snapshots').tap();
}

scenario('the last snapshot can be scrolled clear of the Undo bar', { height: 480 }, async (phone, page) => {
  await saveSnapshots(phone, 8);
  const swiping = await touch(phone, page.getByTestId('snapshot-row').first(), 0.9);
  await swiping.move(-240, 0);
  await swiping.lift();
  await phone.byText('Undo').waitFor();
  // The list builds its rows a few at a time.
  await page.getByTestId('snapshot-row').nth(6).waitFor();
  await phone.byId('snapshots').evaluate(list => (list.scrollTop = list.scrollHeight));
  const { y, height } = await phone.byId('snapshot-row').boundingBox();
  assert.ok(y + height <= (await page.getByRole('button', { name: 'Undo' }).boundingBox()).y);
});

scenario(
  'the picker opens at the current choice, and a double tap on a row only picks it',
  { height: 480 },
  async (phone, page) => {
    await saveSnapshots(phone, 20);
    await phone.byId('tab-compare').tap();
    await phone.byText('Snapshot').tap();
    await phone.byId('pick-snapshot').tap();
    const rows = page.getByRole('radio', { name: /2026/ });
    await rows.nth(11).tap();
    await phone.byId('pick-snapshot').tap();
    await page.waitForTimeout(700);
    const chosen = rows.and(page.getByRole('radio', { checked: true }));
    const { y, height } = await chosen.boundingBox();
    assert.ok(y > 48 && y + height < 480);

    // This row lies over the control that opens the picker.
    await doubleTap(phone, chosen);
    assert.equal(await rows.count(), 0);
  },
);
