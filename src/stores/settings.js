import { createStore } from 'zustand/vanilla';
import { DEMAND_UNITS } from '../utils/units';
import { FEED_IDS } from './feeds';
import { createSavedValue } from './savedValue';

export const REFRESH_MINUTES = [0, 5, 15, 30];

const MIGRATIONS = [];

const isTile = tile => FEED_IDS.includes(tile?.tileId) && typeof tile.visible === 'boolean';

/** Each field's default and check. A tile's position is its place in `tiles`. */
const FIELDS = {
  demandUnit: ['GW', unit => Object.keys(DEMAND_UNITS).includes(unit)],
  refreshMinutes: [5, minutes => REFRESH_MINUTES.includes(minutes)],
  disclaimerAccepted: [false, accepted => typeof accepted === 'boolean'],
  tiles: [[], Array.isArray],
};

/** Absent is not damaged: a setting or a tile that the stored value predates takes its default. */
function salvage(stored) {
  const fields = Object.entries(FIELDS);
  const value = Object.fromEntries(
    fields.map(([name, [fallback, isValid]]) => [name, isValid(stored[name]) ? stored[name] : fallback]),
  );
  const listed = new Map(value.tiles.filter(isTile).map(tile => [tile.tileId, tile]));
  const unlisted = FEED_IDS.filter(id => !listed.has(id)).map(tileId => ({ tileId, visible: true }));
  return {
    value: { ...value, tiles: [...listed.values(), ...unlisted] },
    intact:
      listed.size === value.tiles.length &&
      fields.every(([name, [, isValid]]) => stored[name] === undefined || isValid(stored[name])),
  };
}

/** A change applies at once. If it cannot be saved it still holds until the app closes, and goes out with the next. */
export function createSettings({ storage, newId, onSaveFailed }) {
  const store = createStore(() => ({ ...salvage({}).value, problem: null }));
  /** This launch's edits. They are made again on what was stored, which may not have been readable at the time. */
  const edits = [];
  let stored = null;
  const edited = value => edits.reduce((settings, edit) => ({ ...settings, ...edit(settings) }), value);
  const saved = createSavedValue({
    storage,
    key: 'settings',
    migrations: MIGRATIONS,
    salvage,
    newId,
    onChange(value, problem) {
      if (problem !== 'read') stored ??= value;
      store.setState({ ...edited(stored ?? value), problem });
    },
  });

  function apply(edit) {
    edits.push(edit);
    store.setState(edit);
    return saved.update(() => edited(stored)).catch(onSaveFailed);
  }

  return {
    store,
    load: saved.load,
    change: fields => apply(() => fields),

    showTile: (tileId, visible) =>
      apply(({ tiles }) => ({
        tiles: tiles.map(tile => (tile.tileId === tileId ? { tileId, visible } : tile)),
      })),

    moveTile: (tileId, position) =>
      apply(({ tiles }) => {
        const others = tiles.filter(tile => tile.tileId !== tileId);
        others.splice(Math.max(0, position), 0, ...tiles.filter(tile => tile.tileId === tileId));
        return { tiles: others };
      }),
  };
}
