import { createStore } from 'zustand/vanilla';
import { NEVER_ABORTED, throwIfAborted } from '../../utils/cancel';
import { createSerialQueue } from '../../utils/serialQueue';
import { DAY_MS, floorTo } from '../../utils/time';
import { byFeed, CACHED_IDS, FEEDS } from '../feeds';
import { blankChunk, chunkStartsIn, withRows } from './chunks';
import {
  BLANK_STATUS,
  CACHE_PREFIX,
  chunkKey,
  decodeChunk,
  decodeStatus,
  parseKey,
  statusKey,
} from './format';
import { dueSpan, withAnswer } from './needs';
import { createWriter } from './writer';

/** Keeps each spell of parsing short enough not to hold up a touch. */
const CHUNKS_PER_READ = 8;

const isExpired = (feed, startMs, nowMs) => startMs + feed.chunkMs <= nowMs - feed.keepMs;

const blankState = () => ({
  status: byFeed(() => BLANK_STATUS),
  chunks: byFeed(() => ({})),
  storageProblem: null,
});

/** Everything fetched. Screens observe `store`, which changes before storage does, so a failed write hides nothing. */
export function createCache({ storage, now }) {
  const store = createStore(blankState);
  const setProblem = storageProblem => store.setState({ storageProblem });
  const writer = createWriter(storage, saved => {
    if (!saved || store.getState().storageProblem === 'write') setProblem(saved ? null : 'write');
  });
  const readQueues = byFeed(() => createSerialQueue());
  /** After a clear, memory holds all there is, whatever storage has yet to drop. */
  let cleared = false;
  let prunedDayMs = null;

  const statusOf = feedId => store.getState().status[feedId];
  const chunksOf = feedId => store.getState().chunks[feedId];

  /** Null if the read fails. */
  async function readTexts(keys) {
    const texts = await storage.getMany(keys).catch(() => null);
    if (!texts || store.getState().storageProblem === 'read') setProblem(texts ? null : 'read');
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
    writer.write([
      ...newChunks.map(chunk => [chunkKey(feedId, chunk.startMs), chunk]),
      ...(statusFields ? [[statusKey(feedId), statusOf(feedId)]] : []),
    ]);
  }

  async function readChunks(feed, range) {
    // Storage drops a pruned chunk later than memory does.
    const isWanted = startMs => !chunksOf(feed.id)[startMs] && !isExpired(feed, startMs, now());
    const starts = chunkStartsIn(feed, range).filter(isWanted);
    const found = [];
    for (let i = 0; i < starts.length; i += CHUNKS_PER_READ) {
      const batch = starts.slice(i, i + CHUNKS_PER_READ);
      const texts = await readTexts(batch.map(startMs => chunkKey(feed.id, startMs)));
      if (!texts) break;
      for (const startMs of batch)
        found.push(
          decodeChunk(feed, startMs, texts[chunkKey(feed.id, startMs)]) ?? blankChunk(feed, startMs),
        );
    }
    const wanted = found.filter(chunk => isWanted(chunk.startMs));
    if (wanted.length > 0 && !cleared) update(feed.id, null, wanted);
  }

  /** Brings the range's chunks into memory, each parsed once. Never rejects. */
  const read = (feedId, range) => readQueues[feedId](() => readChunks(FEEDS[feedId], range));

  function prune() {
    const nowMs = now();
    if (prunedDayMs === floorTo(nowMs, DAY_MS)) return;
    prunedDayMs = floorTo(nowMs, DAY_MS);
    const isObsolete = ({ feedId, startMs }) =>
      !CACHED_IDS.includes(feedId) || isExpired(FEEDS[feedId], startMs, nowMs);
    const chunks = byFeed(feedId =>
      Object.fromEntries(
        Object.entries(chunksOf(feedId)).filter(([, { startMs }]) => !isObsolete({ feedId, startMs })),
      ),
    );
    store.setState({ chunks });
    for (const id of CACHED_IDS)
      if (statusOf(id).latest?.timeMs < nowMs - FEEDS[id].keepMs) save(id, BLANK_STATUS);
    writer
      .remove(key => key.startsWith(CACHE_PREFIX) && isObsolete(parseKey(key)))
      .catch(() => {
        prunedDayMs = null;
      });
  }

  return {
    store,
    statusOf,
    chunksOf,
    read,
    setStatus: (feedId, fields) => save(feedId, fields),

    /** Upserts the `rows` that answered for `range`, with any `status` fields in the same write. */
    async put(feedId, { rows, range, askedAtMs, status }, signal = NEVER_ABORTED) {
      const feed = FEEDS[feedId];
      const answered = dueSpan(feed, range, askedAtMs);
      const touched = {
        fromMs: Math.min(range.fromMs, rows[0]?.timeMs ?? Infinity),
        toMs: Math.max(answered[1] - 1, rows[rows.length - 1]?.timeMs ?? 0),
      };
      await read(feedId, touched);
      throwIfAborted(signal);
      const chunks = chunksOf(feedId);
      const changed = chunkStartsIn(feed, touched)
        .map(startMs => withRows(feed, chunks[startMs] ?? blankChunk(feed, startMs), rows))
        .map(chunk => withAnswer(feed, chunk, answered, askedAtMs))
        .filter(chunk => chunk !== chunks[chunk.startMs]);
      save(feedId, status, changed);
      prune();
    },

    async open() {
      const texts = (await readTexts(CACHED_IDS.map(statusKey))) ?? {};
      store.setState({ status: byFeed(id => decodeStatus(FEEDS[id], texts[statusKey(id)]) ?? BLANK_STATUS) });
      prune();
    },

    /** Rejects if storage keeps what it has. */
    clear() {
      cleared = true;
      store.setState(blankState());
      return writer.remove(key => key.startsWith(CACHE_PREFIX));
    },
  };
}
