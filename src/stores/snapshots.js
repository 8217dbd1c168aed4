import { createStore } from 'zustand/vanilla';
import { isoInstant, parseInstant } from '../utils/isoTime';
import { isRecord } from '../utils/json';
import { cleanLabel, isBlank } from '../utils/label';
import { SOURCES, totalMW } from '../utils/mix';
import { createSerialQueue } from '../utils/serialQueue';
import { isWithin, SECOND_MS } from '../utils/time';
import { waitUntil } from '../utils/waitUntil';
import { toConditions } from './conditions';
import { FEED_IDS, FEEDS } from './feeds';
import { createSavedValue } from './savedValue';

export const MAX_SNAPSHOTS = 200;
const DOUBLE_TAP_MS = SECOND_MS;
const MIGRATIONS = [];

const isInstant = text => !Number.isNaN(parseInstant(text));
const FIELDS = FEED_IDS.map(id => FEEDS[id].metric.field);

/** A snapshot is `{id, label, createdAt}` and the conditions (conditions.js) at that time. It may predate a metric. */
const isSnapshot = item =>
  isRecord(item) &&
  typeof item.id === 'string' &&
  (item.label === null || typeof item.label === 'string') &&
  isInstant(item.createdAt) &&
  isRecord(item.asOf) &&
  Array.isArray(item.estimated) &&
  FIELDS.every(
    field => (item[field] ?? null) === null || (Number.isFinite(item[field]) && isInstant(item.asOf[field])),
  ) &&
  (item.mix === null ||
    (SOURCES.every(({ id }) => Number.isFinite(item.mix?.[id])) && totalMW(item.mix) > 0));

function salvage({ items: listed = [] }) {
  const readable = Array.isArray(listed) ? listed.filter(isSnapshot) : [];
  const items = [...new Map(readable.map(item => [item.id, item])).values()].map(item =>
    item.label !== null && isBlank(item.label) ? { ...item, label: null } : item,
  );
  return { value: { items }, intact: Array.isArray(listed) && items.length === listed.length };
}

/** Newest first. The list changes only once storage has, and each action rejects if storage fails. */
export function createSnapshots({ storage, cache, clock, refresh, newId }) {
  const { now } = clock;
  const store = createStore(() => ({
    items: [],
    problem: null,
    /** True while a save waits for a refresh. */
    waiting: false,
    /** What Undo would restore, oldest deletion first: `{snapshot, olderIds}`. */
    deleted: [],
  }));
  const saved = createSavedValue({
    storage,
    key: 'snapshots',
    migrations: MIGRATIONS,
    salvage,
    newId,
    onChange: ({ items }, problem) => store.setState({ items, problem }),
  });
  /** So that an Undo sees a deletion that is still being written. */
  const inTurn = createSerialQueue();
  let lastSave = null;

  async function saveCurrent() {
    // A refresh that the background cuts off is made again on return, so the wait goes on.
    const isSettled = () => !refresh.isLoading() && clock.store.getState().foreground;
    store.setState({ waiting: !isSettled() });
    await waitUntil(isSettled, [refresh.store, clock.store]);
    store.setState({ waiting: false });
    const conditions = toConditions(feedId => cache.statusOf(feedId).latest);
    if (FIELDS.every(field => conditions[field] === null)) return { refused: 'empty' };
    const snapshot = { id: newId(), label: null, createdAt: isoInstant(now()), ...conditions };
    await saved.update(value =>
      value.items.length < MAX_SNAPSHOTS ? { items: [snapshot, ...value.items] } : value,
    );
    return store.getState().items.includes(snapshot) ? { snapshot } : { refused: 'full' };
  }

  function withRestored(items, { snapshot, olderIds }) {
    if (items.length >= MAX_SNAPSHOTS || items.includes(snapshot)) return items;
    const index = items.filter(item => !olderIds.has(item.id)).length;
    return [...items.slice(0, index), snapshot, ...items.slice(index)];
  }

  async function remove(id) {
    let deletion = null;
    await saved.update(value => {
      const index = value.items.findIndex(item => item.id === id);
      if (index < 0) return value;
      const olderIds = new Set(value.items.slice(index + 1).map(item => item.id));
      deletion = { snapshot: value.items[index], olderIds };
      return { items: value.items.filter(item => item.id !== id) };
    });
    if (deletion) store.setState(({ deleted }) => ({ deleted: [...deleted, deletion] }));
  }

  /** Puts each deleted snapshot back in its place. Any that the limit keeps out stays in `deleted`. */
  async function undo() {
    await saved.update(({ items }) => ({ items: store.getState().deleted.reduceRight(withRestored, items) }));
    store.setState(({ items, deleted }) => ({
      deleted: deleted.filter(({ snapshot }) => !items.includes(snapshot)),
    }));
  }

  return {
    store,
    load: saved.load,

    /**
     * Waits for any refresh in flight. Resolves to `{snapshot}`, or `{refused}`, which is 'empty' or 'full'.
     * A tap while that is saving, or just after, is the same save again.
     */
    save() {
      if (lastSave && (lastSave.endedMs === null || isWithin(DOUBLE_TAP_MS, lastSave.endedMs, now())))
        return lastSave.result;
      const save = { endedMs: null, result: saveCurrent() };
      lastSave = save;
      save.result.then(
        ({ snapshot }) => (save.endedMs = snapshot ? now() : -Infinity),
        () => (save.endedMs = -Infinity),
      );
      return save.result;
    },

    rename: (id, typed) =>
      saved.update(({ items }) => ({
        items: items.map(item => (item.id === id ? { ...item, label: cleanLabel(typed) } : item)),
      })),

    remove: id => inTurn(() => remove(id)),
    undo: () => inTurn(undo),
    forgetDeleted: () => store.setState({ deleted: [] }),
  };
}
