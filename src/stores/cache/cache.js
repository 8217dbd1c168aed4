import { createStore } from 'zustand/vanilla';
import { NEVER_ABORTED, throwIfAborted } from '../../utils/cancel';
import { createSerialQueue } from '../../utils/serialQueue';
import { DAY_MS, floorTo } from '../../utils/time';
import { byFeed, CACHED_IDS, FEEDS } from '../feeds';
import { reachOf, withAnswer } from './answers';
import { blankChunk, chunkStartsIn, rowsOfChunk, withRows } from './chunks';
import {
  BLANK_STATUS,
  CACHE_PREFIX,
  chunkKey,
  decodeChunk,
  decodeStatus,
  parseKey,
  statusKey,
} from './format';
import { createWriter } from './writer';

/** Keeps each spell of parsing short enough not to hold up a touch. */
const CHUNKS_PER_READ = 8;

const blankState = () => ({
  status: byFeed(() => BLANK_STATUS),
  chunks: byFeed(() => ({})),
  storageProblem: null,
});

/** Everything fetched. Screens observe `store`, which changes before storage does, so a failed write hides nothing. */
export function createCache(storage) {
  const store = createStore(blankState);
  const writer = createWriter(storage, worked => report('write', worked));
  const readQueues = byFeed(() => createSerialQueue());
  /** The keys whose last read failed. They are not written, which would replace what storage holds. */
  const unread = new Set();
  /** After a clear, memory holds all there is, whatever storage has yet to drop. */
  let cleared = false;
  /** The day of the newest reading received, which pruning goes by: the clock alone may be wrong. */
  let newestDayMs = -Infinity;

  const statusOf = feedId => store.getState().status[feedId];
  const chunksOf = feedId => store.getState().chunks[feedId];
  const isExpired = (feed, startMs) => startMs + feed.chunkMs <= newestDayMs - feed.keepMs;

  function report(action, worked) {
    if (!worked || store.getState().storageProblem === action)
      store.setState({ storageProblem: worked ? null : action });
  }

  /** Null if the read fails. */
  async function readTexts(keys) {
    const texts = await storage.getMany(keys).catch(() => null);
    if (!texts && !cleared) for (const key of keys) unread.add(key);
    report('read', texts !== null);
    return texts;
  }

  function update(feedId, statusFields, newChunks) {
    const { status, chunks } = store.getState();
    const added = Object.fromEntries(newChunks.map(chunk => [chunk.startMs, chunk]));
    store.setState({
      status: statusFields ? { ...status, [feedId]: { ...status[feedId], ...statusFields } } : status,
      chunks: newChunks.length > 0 ? { ...chunks, [feedId]: { ...chunks[feedId], ...added } } : chunks,
    });
  }

  function save(feedId, statusFields, newChunks = []) {
    update(feedId, statusFields, newChunks);
    if (statusFields?.latest) unread.delete(statusKey(feedId));
    const entries = [
      ...newChunks.map(chunk => [chunkKey(feedId, chunk.startMs), chunk]),
      ...(statusFields ? [[statusKey(feedId), statusOf(feedId)]] : []),
    ];
    writer.write(entries.filter(([key]) => !unread.has(key)));
  }

  async function readChunks(feed, range) {
    const keyOf = startMs => chunkKey(feed.id, startMs);
    const held = startMs => chunksOf(feed.id)[startMs];
    // Storage drops a pruned chunk later than memory does.
    const isWanted = startMs =>
      !cleared && (!held(startMs) || unread.has(keyOf(startMs))) && !isExpired(feed, startMs);
    const starts = chunkStartsIn(feed, range).filter(isWanted);
    const found = [];
    for (let i = 0; i < starts.length; i += CHUNKS_PER_READ) {
      const batch = starts.slice(i, i + CHUNKS_PER_READ);
      const texts = await readTexts(batch.map(keyOf));
      for (const startMs of texts ? batch : [])
        found.push(decodeChunk(feed, startMs, texts[keyOf(startMs)]) ?? blankChunk(feed, startMs));
    }
    const wanted = found.filter(({ startMs }) => isWanted(startMs));
    for (const { startMs } of wanted) unread.delete(keyOf(startMs));
    // Rows that arrived while a chunk could not be read go on top of it.
    const rejoin = chunk => withRows(feed, chunk, rowsOfChunk(feed, held(chunk.startMs)));
    const rejoined = wanted.filter(({ startMs }) => held(startMs)).map(rejoin);
    if (wanted.length > 0) update(feed.id, null, [...wanted, ...rejoined]);
    if (rejoined.length > 0) save(feed.id, null, rejoined);
  }

  /** Brings the range's chunks into memory, each parsed once. Never rejects. */
  const read = (feedId, range) => readQueues[feedId](() => readChunks(FEEDS[feedId], range));

  /** A removal that fails is made again the next day. */
  function prune(newestMs) {
    if (floorTo(newestMs, DAY_MS) <= newestDayMs) return;
    newestDayMs = floorTo(newestMs, DAY_MS);
    const isObsolete = ({ feedId, startMs }) =>
      !CACHED_IDS.includes(feedId) || isExpired(FEEDS[feedId], startMs);
    const kept = feedId =>
      Object.entries(chunksOf(feedId)).filter(([, { startMs }]) => !isObsolete({ feedId, startMs }));
    store.setState({ chunks: byFeed(feedId => Object.fromEntries(kept(feedId))) });
    for (const id of CACHED_IDS)
      if (statusOf(id).latest?.timeMs < newestMs - FEEDS[id].keepMs) save(id, BLANK_STATUS);
    writer.remove(key => key.startsWith(CACHE_PREFIX) && isObsolete(parseKey(key))).catch(() => {});
  }

  return {
    store,
    statusOf,
    chunksOf,
    read,
    setStatus: (feedId, fields) => save(feedId, fields),

    /** Takes in an answer (answers.js), with any `status` fields in the same write. */
    async put(feedId, answer, { status, signal = NEVER_ABORTED } = {}) {
      const feed = FEEDS[feedId];
      await read(feedId, reachOf(feed, answer));
      throwIfAborted(signal);
      save(feedId, status, withAnswer(feed, chunksOf(feedId), answer));
      prune(Math.min(answer.knownAtMs, answer.rows.at(-1)?.timeMs ?? -Infinity));
    },

    async open() {
      const texts = (await readTexts(CACHED_IDS.map(statusKey))) ?? {};
      store.setState({ status: byFeed(id => decodeStatus(FEEDS[id], texts[statusKey(id)]) ?? BLANK_STATUS) });
    },

    /** Rejects if storage keeps what it has. */
    clear() {
      cleared = true;
      unread.clear();
      store.setState(blankState());
      return writer.remove(key => key.startsWith(CACHE_PREFIX));
    },
  };
}
