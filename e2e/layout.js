import assert from 'node:assert/strict';
import { FEED_IDS, FEEDS } from '../src/stores/feeds';
import { DAY_MS } from '../src/utils/time';
import { scenario } from './scenario';

const SMALL = { width: 320, height: 568 };

const tileBoxes = phone => Promise.all(FEED_IDS.map(id => phone.byId(`tile-${id}`).boundingBox()));
const bottomOf = ({ y, height }) => y + height;

scenario('all the tiles are on the first screen, and frequency is the largest', {}, async phone => {
  const boxes = await tileBoxes(phone);
  assert.ok(bottomOf(boxes.at(-1)) <= (await phone.byId('tab-dashboard').boundingBox()).y);
  const heights = boxes.map(({ height }) => height);
  assert.equal(FEED_IDS[heights.indexOf(heights.reduce((a, b) => Math.max(a, b)))], 'frequency');
});

for (const size of [{ width: 390 }, { width: 360 }, SMALL]) {
  scenario(
    `at ${size.width} px no tile moves as data lands, feeds fail or go stale, or the banner comes and goes`,
    { ...size, installed: false },
    async (phone, page) => {
      const providers = /elexon|carbonintensity|neso|gasday/;
      let answer;
      const answered = new Promise(resolve => (answer = resolve));
      await page.route(providers, route => answered.then(() => route.fallback()));
      await phone.byText('I understand').tap();
      await phone.byText('Loading…').waitFor();
      const boxes = await tileBoxes(phone);
      answer();
      await phone.loaded();
      assert.deepEqual(await tileBoxes(phone), boxes, 'landed');

      const failing = { status: 500, headers: { 'access-control-allow-origin': '*' } };
      const faults = [
        [route => route.abort(), /^Showing data from/, 1],
        [
          route => route.fulfill(failing),
          /^Unavailable/,
          FEED_IDS.filter(id => FEEDS[id].restMs === 0).length,
        ],
      ];
      for (const [i, [reply, words, count]] of [...faults, ...faults].entries()) {
        if (i === faults.length) await phone.moveOn(DAY_MS);
        await page.route(providers, reply);
        await page.reload();
        await page
          .getByText(words)
          .nth(count - 1)
          .waitFor();
        assert.deepEqual(await tileBoxes(phone), boxes, String(words));
      }
    },
  );
}

for (const size of [SMALL, { width: 844, height: 390 }, { width: 667, height: 375 }]) {
  scenario(
    `at ${size.width} × ${size.height} the detail and the close-up have their whole chart on the first screen`,
    size,
    async phone => {
      for (const way of ['tile-frequency', 'watch']) {
        await phone.byId(way).tap();
        await phone.byId(way === 'watch' ? 'mark-subject' : 'mark-min').waitFor();
        await phone.loaded();
        assert.ok(bottomOf(await phone.byId('chart').boundingBox()) <= size.height, way);
      }
    },
  );
}

scenario('a biomass share of 10% or more keeps clear of the next swatch', {}, async phone => {
  const gapPx = await phone.byText('Biomass').evaluate(name => {
    name.nextElementSibling.textContent = '18.8%';
    const [column, next] = [
      name.parentElement.parentElement,
      name.parentElement.parentElement.nextElementSibling,
    ];
    return next.getBoundingClientRect().left - column.getBoundingClientRect().right;
  });
  assert.ok(gapPx >= 8);
});

scenario(
  'price statistics in the thousands stay on one row at 320 px',
  { ...SMALL, installed: false },
  async (phone, page) => {
    const row = (time, price) => ({
      startTime: `2026-10-14T${time}Z`,
      dataProvider: 'APXMIDP',
      price,
      volume: 1,
    });
    const json = [row('15:00:00', 1234.56), row('16:00:00', -188.88), row('16:30:00', 1983.66)];
    await page.route(/MID/, route =>
      route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } }),
    );
    await phone.install();
    await phone.byId('tile-price').tap();
    await phone.byText('1,009.78').waitFor();
    const boxes = await Promise.all(
      ['min', 'max', 'mean'].map(name => phone.byId(`stat-${name}`).boundingBox()),
    );
    assert.deepEqual(
      boxes.map(({ y, height }) => [y, height]),
      new Array(3).fill([boxes[0].y, 58]),
    );
  },
);

scenario('Compare’s headings stay in view', SMALL, async phone => {
  await phone.byId('tab-compare').tap();
  await phone.byId('compare-gas').scrollIntoViewIfNeeded();
  assert.ok((await phone.byId('compare-demand').boundingBox()).y < 0);
  assert.ok((await phone.byText('Now').boundingBox()).y >= (await phone.byId('page').boundingBox()).y);
});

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
    { ...SMALL, textScale },
    async (phone, page) => {
      async function check(where) {
        await phone.loaded();
        assert.deepEqual(await page.evaluate(clippedWords), [], where);
      }
      async function checkExcursions() {
        await phone.byId('watch').tap();
        await phone.byId('close-up-now').waitFor();
        await check('close-up of now');
        await phone.back();
        await phone.byId('range-30d').tap();
        await page.getByLabel('Show all').tap();
        await phone.byId('all-excursions').waitFor();
        await check('all excursions');
        await phone.byId('all-excursions').getByTestId('excursion').first().tap();
        await phone.byId('chart-touch').tap();
        await check('close-up');
        await phone.back();
        await phone.back();
        await phone.byId('chart-touch').tap();
      }
      await check('dashboard');
      for (const id of FEED_IDS) {
        await phone.byId(`tile-${id}`).tap();
        await phone.byId(id === 'interconnectors' ? 'net-flow' : 'chart').waitFor();
        if (id === 'frequency') await checkExcursions();
        await check(id);
        await phone.back();
      }
      await phone.byText('Save snapshot').tap();
      for (const tab of ['compare', 'settings', 'snapshots']) {
        await phone.byId(`tab-${tab}`).tap();
        await check(tab);
      }
      await phone.byId('snapshot-row').tap();
      await phone.byId('saved-gas').waitFor();
      await check('snapshot');
    },
  );
}
