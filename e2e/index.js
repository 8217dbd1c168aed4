import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { FEED_IDS } from '../src/stores/feeds';
import { startBrowser } from './browser';
import { touch } from './touch';

let browser;
before(async () => {
  browser = await startBrowser();
});
after(() => browser.stop());

function scenario(name, { path, ...options }, steps) {
  test(name, async () => {
    const phone = await browser.newPhone(options);
    try {
      await phone.install(path);
      await steps(phone, phone.page);
    } finally {
      await phone.close();
    }
  });
}

const testIDs = locator => locator.evaluateAll(nodes => nodes.map(node => node.dataset.testid));

scenario(
  'sample data is labelled, needs no network and stays out of live storage',
  { path: '/?sample' },
  async (phone, page) => {
    await phone.byText('Sample data').waitFor();
    assert.deepEqual(phone.requests, []);
    await phone.load('/');
    await phone.byText('I understand').waitFor();
    assert.equal(await page.getByText('Sample data').count(), 0);
  },
);

scenario('a finger reads the chart sideways and scrolls the page upwards', {}, async (phone, page) => {
  await phone.byId('tile-frequency').tap();
  await phone.byId('mark-min').waitFor();
  const scrolledPx = () => phone.byId('page').evaluate(node => node.scrollTop);

  let finger = await touch(phone, phone.byId('chart-touch'), 0.1);
  assert.match(
    await phone.byId('readout').innerText(),
    /^13 Oct, 20:\d\d–20:\d\d\s+High [\d.]+ Hz \w+\s+Low [\d.]+ Hz \w+$/,
  );
  await finger.move(200, 20);
  await page
    .getByTestId('readout')
    .getByText(/^1[12]:/)
    .waitFor();
  assert.equal(await scrolledPx(), 0);
  await finger.lift();
  await phone.byId('readout').waitFor({ state: 'hidden' });

  finger = await touch(phone, phone.byId('chart-touch'));
  await finger.move(0, -160);
  await phone.byId('readout').waitFor({ state: 'hidden' });
  assert.ok((await scrolledPx()) > 50);
  await finger.lift();
});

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
    await page.getByLabel('Reorder Gas storage, 1 of 7').waitFor();
    await phone.byId('tab-dashboard').tap();
    await phone.byId('tile-gas').waitFor();

    await page.reload();
    await phone.byId('tile-gas').waitFor();
    assert.deepEqual(
      await testIDs(page.getByTestId(/^tile-/)),
      ['gas', 'demand', 'frequency', 'carbon', 'generation', 'interconnectors'].map(id => `tile-${id}`),
    );
  },
);

/** Runs in the page: visible words that leave the screen or their box, or that break across lines. */
function clippedWords() {
  const found = [];
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (element.closest('[aria-hidden=true]') || !element.checkVisibility()) continue;
    for (const word of node.data.matchAll(/[\w.,:]+/g)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const boxes = [...range.getClientRects()].filter(box => box.width > 0);
      const panel = element.parentElement.getBoundingClientRect();
      // The last time label may hang into its panel's padding.
      const limit = Math.min(innerWidth, panel.right + 9);
      if (boxes.length > 1 || boxes.some(box => box.left < 0 || box.right > limit)) found.push(word[0]);
    }
  }
  return found;
}

for (const textScale of [1, 2]) {
  scenario(
    `nothing clips at 320 px and ${100 * textScale}% text`,
    { width: 320, height: 568, textScale },
    async (phone, page) => {
      async function check(where) {
        await page.waitForFunction(() => !/Loading/.test(document.body.innerText));
        await page.waitForTimeout(200);
        assert.deepEqual(await page.evaluate(clippedWords), [], where);
      }
      await check('dashboard');
      for (const id of FEED_IDS) {
        await phone.byId(`tile-${id}`).tap();
        if (id === 'frequency') await phone.byId('range-30d').tap();
        await check(id);
        await phone.back();
      }
      await phone.byText('Save snapshot').tap();
      for (const tab of ['compare', 'settings', 'snapshots']) {
        await phone.byId(`tab-${tab}`).tap();
        await check(tab);
      }
      await phone.byId('snapshot-row').tap();
      await check('snapshot');
    },
  );
}

test('the preview server passes on nothing but the gas request', async () => {
  const status = async (path, body) => (await fetch(browser.origin + path, { method: 'POST', body })).status;
  const gasPath = '/operationaldata/v1/publications/gasday';
  assert.equal(await status(gasPath, '{"fromDate":"2026-10-01","toDate":"2026-10-02"}'), 200);
  assert.equal(await status(gasPath, '{"fromDate":"soon"}'), 400);
  assert.equal(await status('/operationaldata/v1/other', '{}'), 404);
});
