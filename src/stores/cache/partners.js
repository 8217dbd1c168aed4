import { subtractSpans } from '../../utils/spans';
import { FEEDS } from '../feeds';
import { blankChunk, chunksIn, rowsOfChunk, valuesAtTime, withRows } from './chunks';

/** The rows completed from the partner's chunks. One that cannot be is left out. */
export const joinRows = (feed, rows, partnerChunks) =>
  rows.flatMap(({ timeMs, values }) => {
    const joined = feed.join(values, valuesAtTime(FEEDS[feed.partnerId], partnerChunks, timeMs));
    return joined ? { timeMs, values: joined } : [];
  });

const joins = new WeakMap();

function joinChunk(feed, chunk, partnerChunks) {
  const { startMs, fetched } = chunk;
  const partner = partnerChunks[startMs];
  if (!joins.has(chunk) || joins.get(chunk).partner !== partner) {
    const joined = {
      ...withRows(feed, blankChunk(feed, startMs), joinRows(feed, rowsOfChunk(feed, chunk), partnerChunks)),
      fetched: subtractSpans(fetched, subtractSpans(fetched, partner?.fetched ?? [])),
    };
    joins.set(chunk, { partner, joined });
  }
  return joins.get(chunk).joined;
}

/** A range's chunks as screens see them. A partner is joined only here, so history follows its revisions. */
export const shownChunks = (feed, chunksByFeed, range) =>
  Object.fromEntries(
    chunksIn(feed, chunksByFeed[feed.id], range).map(chunk => [
      chunk.startMs,
      feed.partnerId ? joinChunk(feed, chunk, chunksByFeed[feed.partnerId]) : chunk,
    ]),
  );
