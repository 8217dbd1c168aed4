import assert from 'node:assert/strict';
import { test } from 'node:test';
import { browser, scenario } from './scenario';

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

test('the preview server passes on nothing but the gas request', async () => {
  const status = async (path, body) => (await fetch(browser.origin + path, { method: 'POST', body })).status;
  const gasPath = '/operationaldata/v1/publications/gasday';
  assert.equal(await status(gasPath, '{"fromDate":"2026-10-01","toDate":"2026-10-02"}'), 200);
  assert.equal(await status(gasPath, '{"fromDate":"soon"}'), 400);
  assert.equal(await status('/operationaldata/v1/other', '{}'), 404);
});
