import assert from 'node:assert/strict';
import { scenario } from './scenario';
import { touch } from './touch';

const scrolledPx = phone => phone.byId('page').evaluate(node => node.scrollTop);

async function openRange(phone, periodId, periodName) {
  await phone.byId('tile-frequency').tap();
  await phone.byId(`range-${periodId}`).tap();
  await phone.page.getByLabel(`last ${periodName}: lowest`).waitFor();
  await phone.loaded();
}

scenario(
  'a finger reads the chart sideways, and scrolls the page upwards without reading it',
  {},
  async phone => {
    await openRange(phone, '24h', '24 hours');
    let finger = await touch(phone, phone.byId('chart-touch'), 0.1);
    assert.match(await phone.byId('readout').innerText(), /Hz.*\s13 Oct, (19|20):\d\d/);
    await finger.move(200, 20);
    await finger.lift();
    assert.match(await phone.byId('readout').innerText(), /Hz.*\s1[12]:\d\d/);
    assert.equal(await scrolledPx(phone), 0);
    await phone.page.getByLabel('Dismiss readout').tap();
    await phone.byId('readout').waitFor({ state: 'hidden' });

    finger = await touch(phone, phone.byId('chart-touch'), 0.5, { thenByY: -20 });
    await finger.move(0, -160);
    await finger.lift();
    assert.ok((await scrolledPx(phone)) > 50);
    assert.equal(await phone.byId('readout').count(), 0);
  },
);

scenario(
  'a touch beside a dip snaps to it, stays in view, and opens a close-up that Back undoes',
  {},
  async (phone, page) => {
    await openRange(phone, '24h', '24 hours');
    const [, lowest, time] = /(\d\d\.\d{3}).*(\d\d:\d\d:\d\d)/s.exec(
      await phone.byId('stat-min').innerText(),
    );
    const lowestReading = new RegExp(`^${lowest}.*${time}`, 's');
    const ring = await phone.byId('mark-min').locator('div').first().boundingBox();
    await page.touchscreen.tap(ring.x + ring.width / 2 - 8, ring.y);
    assert.match(await phone.byId('readout').innerText(), lowestReading);

    const readout = await phone.byId('readout').boundingBox();
    assert.ok(readout.y + readout.height < (await phone.byId('range-24h').boundingBox()).y);
    await phone.byId('page').evaluate(node => (node.scrollTop = 300));
    assert.deepEqual(await phone.byId('readout').boundingBox(), readout);

    await phone.byId('readout').tap();
    assert.match(
      await phone.byId('close-up-headline').innerText(),
      new RegExp(`^Lowest reading\\s+${lowest}.*${time}`, 's'),
    );
    await phone.byId('chart-touch').tap();
    assert.match(await phone.byId('readout').innerText(), lowestReading);
    await phone.back();
    await phone.byId('range-24h').waitFor();
    assert.equal(await scrolledPx(phone), 300);
  },
);
