import { createStore } from 'zustand/vanilla';
import { METRICS, toConditions } from '../utils/conditions';
import { isoInstant, parseInstant } from '../utils/isoTime';
import { isRecord } from '../utils/json';
import { cleanLabel } from '../utils/label';
import { SOURCES, totalMW } from '../utils/mix';
import { isWithin, SECOND_MS } from '../utils/time';
import { createSavedValue } from './savedValue';

export const MAX_SNAPSHOTS = 200;
const DOUBLE_TAP_MS = SECOND_MS;

const isInstant = text => !Number.isNaN(parseInstant(text));

/** A snapshot is `{id, label, createdAt}` and the conditions (utils/conditions.js) at that time. */
const isSnapshot = item =>
  isRecord(item) &&
  typeof item.id === 'string' &&
  (item.label === null || typeof item.label === 'string') &&
  isInstant(item.createdAt) &&
  isRecord(item.asOf) &&
  Array.isArray(item.estimated) &&
  METRICS.every(
    ({ field }) => item[field] === null || (Number.isFinite(item[field]) && isInstant(item.asOf[field])),
  ) &&
  (item.mix === null ||
    (SOURCES.every(({ id }) => Number.isFinite(item.mix?.[id])) && totalMW(item.mix) > 0));

function salvage(stored) {
  const listed = Array.isArray(stored?.items) ? stored.items : null;
  const items = [...new Map((listed ?? []).filter(isSnapshot).map(item => [item.id, item])).values()];
  return { value: { items }, whole: items.length === listed?.length };
}

/** Newest first. The list changes only once storage has, and each action rejects if storage fails. */
export function createSnapshots({ storage, cache, now, newId }) {
  const store = createStore(() => ({ items: [], problem: null }));
  const saved = createSavedValue({
    storage,
    key: 'snapshots',
    salvage,
    newId,
    onChange: ({ items }, problem) => store.setState({ items, problem }),
  });
  let lastSave = null;

  /** Resolves to false when the list is full. */
  async function insert(snapshot, indexIn) {
    let fits = true;
    await saved.update(value => {
      const { items } = value;
      if (items.some(item => item.id === snapshot.id)) return value;
      fits = items.length < MAX_SNAPSHOTS;
      const index = indexIn(items);
      return fits ? { items: [...items.slice(0, index), snapshot, ...items.slice(index)] } : value;
    });
    return fits;
  }

  return {
    store,
    load: saved.load,

    /** A tap soon after the last, or while that is still saving, is the same snapshot again. */
    async save() {
      if (!lastSave?.saving && !isWithin(DOUBLE_TAP_MS, lastSave?.timeMs ?? null, now())) {
        const conditions = toConditions(feedId => cache.statusOf(feedId).latest);
        lastSave = {
          timeMs: now(),
          snapshot: { id: newId(), label: null, createdAt: isoInstant(now()), ...conditions },
        };
      }
      const save = Object.assign(lastSave, { saving: true });
      try {
        return await insert(save.snapshot, () => 0);
      } finally {
        save.saving = false;
      }
    },

    rename: (id, typed) =>
      saved.update(({ items }) => ({
        items: items.map(item => (item.id === id ? { ...item, label: cleanLabel(typed) } : item)),
      })),

    /** Resolves to a function that puts the snapshot back in its place, or to null if it was already gone. */
    async remove(id) {
      let undo = null;
      await saved.update(value => {
        const index = value.items.findIndex(item => item.id === id);
        if (index < 0) return value;
        const olderIds = new Set(value.items.slice(index + 1).map(item => item.id));
        undo = () => insert(value.items[index], items => items.filter(item => !olderIds.has(item.id)).length);
        return { items: value.items.filter(item => item.id !== id) };
      });
      return undo;
    },
  };
}
