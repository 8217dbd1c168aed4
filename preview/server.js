import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { TIMEOUT_MS } from '../src/api/FeedError';
import { USER_AGENT } from '../src/api/http';
import { GAS_URL, gasBody } from '../src/api/nationalGas';
import { parseDate } from '../src/utils/isoTime';

const FILES = {
  '/': ['index.html', 'text/html; charset=utf-8'],
  '/app.js': ['app.js', 'text/javascript; charset=utf-8'],
  '/MaterialDesignIcons.ttf': ['MaterialDesignIcons.ttf', 'font/ttf'],
};

/** Only the two dates come from the browser; the address and the rest of the request are fixed. */
async function passGasThrough(request, response, fetchGas) {
  const { fromDate, toDate } = JSON.parse(await text(request));
  const body = gasBody({ fromMs: parseDate(fromDate), toMs: parseDate(toDate) });
  try {
    const reply = await fetchGas(GAS_URL, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'User-Agent': USER_AGENT },
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const replyText = await reply.text();
    // The app checks its clock against a reply's date, and this machine's says nothing about the provider's.
    response.sendDate = false;
    response.writeHead(reply.status, { 'Content-Type': 'application/json' }).end(replyText);
  } catch {
    // No reply, as the app would see it: an error page would hide that the machine is offline.
    response.destroy();
  }
}

/** Serves a built preview on loopback. Resolves to the listening server. */
export function servePreview({ port, fetchGas, folder = 'dist/preview' }) {
  const server = createServer(async (request, response) => {
    const path = request.url.split('?')[0];
    try {
      if (request.method === 'POST' && path === new URL(GAS_URL).pathname) {
        await passGasThrough(request, response, fetchGas);
      } else if (Object.hasOwn(FILES, path)) {
        const [name, type] = FILES[path];
        const content = await readFile(`${folder}/${name}`);
        response.writeHead(200, { 'Content-Type': type }).end(content);
      } else {
        response.writeHead(404).end();
      }
    } catch {
      response.writeHead(400).end();
    }
  });
  return new Promise((resolve, reject) =>
    server.once('error', reject).listen(port, '127.0.0.1', () => resolve(server)),
  );
}
