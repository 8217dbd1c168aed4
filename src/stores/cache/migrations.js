import { isRecord } from '../../utils/json';
import { subtractSpans } from '../../utils/spans';
import { finalSpans } from './answers';
import { emptySpans } from './chunks';

/** `estimated` was carbon's forecast, generation's "estimates already added", and a mark that NESO's no longer need. */
function withOwnNames(columns) {
  if (!isRecord(columns) || !('estimated' in columns)) return columns;
  const { estimated, ...others } = columns;
  if ('grams' in others) return { ...others, forecast: estimated };
  return 'gas' in others ? { ...others, hasEstimates: estimated } : others;
}

export const MIGRATIONS = [
  // To 2: a chunk lists its recent answers, and a status when it may be asked again.
  value => ({ ...value, ...('columns' in value ? { asks: [] } : { retryAtMs: null }) }),

  // To 3: a chunk lists what is final. Only frequency, which is too large to fetch again, has that worked out.
  ({ columns, latest, ...value }) =>
    columns
      ? {
          ...value,
          columns: withOwnNames(columns),
          ...(columns.milliHz ? { final: null } : { final: [], asks: [] }),
        }
      : { ...value, latest: latest && { ...latest, values: withOwnNames(latest.values) } },
];

/** For a valid chunk whose `final` is null: all that it holds counts as sent when it was last asked for. */
export function inferFinal(feed, chunk) {
  const { startMs, fetched, asks } = chunk;
  const empty = emptySpans(feed, { [startMs]: chunk }, { fromMs: startMs, toMs: startMs });
  const knownAtMs = asks.at(-1)?.[2] ?? Infinity;
  return finalSpans(feed, { answered: fetched, sent: subtractSpans(fetched, empty), empty, knownAtMs });
}
