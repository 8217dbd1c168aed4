import { after, before, test } from 'node:test';
import { startBrowser } from './browser';

export let browser;
before(async () => {
  browser = await startBrowser();
});
after(() => browser.stop());

/** A test on a phone of its own, past the disclaimer unless `installed` is false. */
export function scenario(name, { path, installed = true, ...options }, steps) {
  test(name, async () => {
    const phone = await browser.newPhone(options);
    try {
      await (installed ? phone.install(path) : phone.load(path));
      await steps(phone, phone.page);
    } finally {
      await phone.close();
    }
  });
}
