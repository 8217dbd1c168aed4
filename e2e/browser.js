import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import { servePreview } from '../preview/server';
import { createLifelikeGrid } from '../src/api/standIn/lifelikeGrid';
import { FEED_IDS } from '../src/stores/feeds';
import { LEAKED } from '../test/leakedValues';
import { providerReply } from '../test/providerReplies';

export const NOW_MS = Date.parse('2026-10-14T17:00:30Z');

const grid = createLifelikeGrid();

/** Runs in the page: a leaked value in any text is an error, which fails the test. */
function throwOnLeak(pattern) {
  new MutationObserver(changes => {
    for (const { type, target, addedNodes } of changes)
      for (const node of type === 'characterData' ? [target] : addedNodes)
        if (node.parentElement?.closest('#root') && new RegExp(pattern).test(node.textContent))
          throw new Error(`A screen showed "${node.textContent}"`);
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

/** The preview server and Chromium. Every provider is answered from the sample grid, so nothing leaves the machine. */
export async function startBrowser(folder) {
  const server = await servePreview({
    port: 0,
    folder,
    fetchGas: async (url, { body }) => Response.json(providerReply(url, body, grid, NOW_MS).json),
  });
  const origin = `http://127.0.0.1:${server.address().port}`;
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: [
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  });

  /** A fresh install on a touch screen, not yet loaded. */
  async function newPhone({ width = 390, height = 844, textScale = 1, ...options } = {}) {
    const context = await browser.newContext({
      viewport: { width, height },
      hasTouch: true,
      isMobile: true,
      timezoneId: 'America/Denver',
      ...options,
    });
    const page = await context.newPage();
    page.setDefaultTimeout(20_000);
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.enable');
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
    // Only the date is moved: timers and animation frames stay real, as gestures need.
    await context.addInitScript(offsetMs => {
      const realNow = Date.now;
      Date.now = () => realNow() + offsetMs + Number(sessionStorage.movedMs ?? 0);
    }, NOW_MS - Date.now());
    let movedMs = 0;

    await context.addInitScript(throwOnLeak, LEAKED.source);

    const phone = { page, devtools, requests: [], errors: [] };
    page.on('pageerror', error => phone.errors.push(error.message));
    await context.route(
      url => url.origin !== origin,
      route => {
        phone.requests.push(route.request().url());
        const { json } = providerReply(route.request().url(), null, grid, NOW_MS + movedMs);
        return route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } });
      },
    );
    return Object.assign(phone, {
      byId: testID => page.getByTestId(testID).filter({ visible: true }).last(),
      byText: text => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
      back: () => page.getByLabel('Back').filter({ visible: true }).last().tap(),
      load: (path = '/') => page.goto(origin + path),
      /** Moves the phone's and the providers' clocks on. */
      moveOn: ms => page.evaluate(total => (sessionStorage.movedMs = total), (movedMs += ms)),
      async loaded() {
        await page.waitForFunction(() => !/Loading/.test(document.body.innerText));
        await page.waitForTimeout(300);
      },
      async install(path) {
        await phone.load(path);
        await phone.byText('I understand').tap();
        await page
          .getByText(/^as of/)
          .nth(FEED_IDS.length - 1)
          .waitFor();
      },
      async close() {
        await context.close();
        assert.deepEqual(phone.errors, []);
      },
    });
  }

  return {
    origin,
    newPhone,
    async stop() {
      await browser.close();
      server.close();
    },
  };
}
