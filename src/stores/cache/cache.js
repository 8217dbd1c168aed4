import { createStore } from 'zustand/vanilla';
import { DAY_MS, floorTo } from '../../utils/time';
import { byFeed, FEED_IDS, FEEDS } from '../feeds';
import { createFill } from './fill';
import {
  CACHE_PREFIX,
  decode,
  decodePage,
  decodeStatus,
  noteKey,
  pageKey,
  pageStartMs,
  statusKey,
} from './format';
import { blankPage, pageStartsIn } from './pages';
import { BLANK_STATUS } from './status';
import { createWriter } from './writer';

/** Keeps each spell of parsing short enough not to hold up a touch. */
const PAGES_PER_READ = 8;

const blankState = () => ({
  status: byFeed(() => BLANK_STATUS),
  pages: byFeed(() => ({})),
  storageProblem: null,
});

/** Everything fetched. Screens observe `store`, which changes before storage does, so a failed write hides nothing. */
export function createCache({ storage, gridFeed, now }) {
  const store = createStore(blankState);
  const setProblem = storageProblem => store.setState({ storageProblem });
  const writer = createWriter(storage, saved => {
    if (!saved || store.getState().storageProblem === 'write') setProblem(saved ? null : 'write');
  });
  const pageReads = new Map();
  let notes = new Map();
  let cleared = false;
  let prunedDayMs = null;

  const statusOf = feedId => store.getState().status[feedId];
  const pagesOf = feedId => store.getState().pages[feedId];

  /** Null if the read fails. After a clear, memory holds all there is, whatever storage has yet to drop. */
  async function read(keys) {
    try {
      const texts = await storage.getMany(keys);
      if (store.getState().storageProblem === 'read') setProblem(null);
      return cleared ? {} : texts;
    } catch {
      setProblem('read');
      return null;
    }
  }

  function update(feedId, statusFields, newPages = []) {
    const { status, pages } = store.getState();
    const added = Object.fromEntries(newPages.map(page => [page.startMs, page]));
    store.setState({
      status: statusFields ? { ...status, [feedId]: { ...status[feedId], ...statusFields } } : status,
      pages: newPages.length > 0 ? { ...pages, [feedId]: { ...pages[feedId], ...added } } : pages,
    });
  }

  function save(feedId, statusFields, newPages = []) {
    update(feedId, statusFields, newPages);
    writer.write([
      ...newPages.map(page => [pageKey(feedId, page.startMs), page]),
      [statusKey(feedId), statusOf(feedId)],
    ]);
  }

  async function readPages(feed, starts) {
    const pages = [];
    for (let i = 0; i < starts.length; i += PAGES_PER_READ) {
      const batch = starts.slice(i, i + PAGES_PER_READ);
      const texts = await read(batch.map(startMs => pageKey(feed.id, startMs)));
      if (!texts) break;
      for (const startMs of batch) {
        pages.push(decodePage(feed, startMs, texts[pageKey(feed.id, startMs)]) ?? blankPage(feed, startMs));
      }
    }
    for (const startMs of starts) pageReads.delete(pageKey(feed.id, startMs));
    const unknown = pages.filter(page => !pagesOf(feed.id)[page.startMs]);
    update(feed.id, null, cleared ? unknown.map(page => blankPage(feed, page.startMs)) : unknown);
  }

  /** Brings the range's pages into memory, each parsed once. Never rejects. */
  function load(feedId, range) {
    const feed = FEEDS[feedId];
    const absent = pageStartsIn(feed, range).filter(startMs => !pagesOf(feedId)[startMs]);
    const unread = absent.filter(startMs => !pageReads.has(pageKey(feedId, startMs)));
    if (unread.length > 0) {
      const reading = Promise.resolve().then(() => readPages(feed, unread));
      for (const startMs of unread) pageReads.set(pageKey(feedId, startMs), reading);
    }
    return Promise.all(absent.map(startMs => pageReads.get(pageKey(feedId, startMs))));
  }

  function prune() {
    const nowMs = now();
    if (prunedDayMs === floorTo(nowMs, DAY_MS)) return;
    prunedDayMs = floorTo(nowMs, DAY_MS);
    const isExpired = (id, startMs) => startMs + FEEDS[id].pageMs <= nowMs - FEEDS[id].keepMs;
    const pages = byFeed(id =>
      Object.fromEntries(Object.entries(pagesOf(id)).filter(([, page]) => !isExpired(id, page.startMs))),
    );
    store.setState({ pages });
    for (const id of FEED_IDS)
      if (statusOf(id).latest?.timeMs < nowMs - FEEDS[id].keepMs) save(id, BLANK_STATUS);
    writer
      .remove(key => FEED_IDS.some(id => isExpired(id, pageStartMs(id, key))))
      .catch(() => {
        prunedDayMs = null;
      });
  }

  const { fill, disown } = createFill({ gridFeed, now, load, statusOf, pagesOf, save, prune });

  return {
    store,
    statusOf,
    pagesOf,
    load,
    fill,
    fail: (feedId, lastError) => save(feedId, { lastError }),

    async open() {
      const texts = (await read(FEED_IDS.map(statusKey))) ?? {};
      store.setState({ status: byFeed(id => decodeStatus(FEEDS[id], texts[statusKey(id)]) ?? BLANK_STATUS) });
      prune();
    },

    /** Something that the feed keeps with the cache. A note opened before a clear saves nothing after it. */
    async openNote(name) {
      const opened = notes;
      const key = noteKey(name);
      if (!opened.has(key))
        opened.set(
          key,
          read([key]).then(texts => decode(texts?.[key])),
        );
      return {
        value: await opened.get(key),
        save(value) {
          opened.set(key, value);
          if (opened === notes) writer.write([[key, value]]);
        },
      };
    },

    /** Rejects if storage keeps what it has. */
    clear() {
      cleared = true;
      notes = new Map();
      disown();
      store.setState(blankState());
      return writer.remove(key => key.startsWith(CACHE_PREFIX));
    },
  };
}
