import { createStore } from 'zustand/vanilla';
import { DEMAND_UNITS } from '../utils/units';
import { FEED_IDS } from './feeds';
import { createSavedValue } from './savedValue';

export const REFRESH_MINUTES = [0, 5, 15, 30];

const MIGRATIONS = [];

const isTileList = tiles =>
  Array.isArray(tiles) &&
  tiles.every(tile => FEED_IDS.includes(tile?.tileId) && typeof tile.visible === 'boolean') &&
  new Set(tiles.map(tile => tile.tileId)).size === tiles.length;

/** Each field's default and check. A tile's position is its place in `tiles`. */
const FIELDS = {
  demandUnit: ['GW', unit => Object.keys(DEMAND_UNITS).includes(unit)],
  refreshMinutes: [5, minutes => REFRESH_MINUTES.includes(minutes)],
  disclaimerAccepted: [false, accepted => typeof accepted === 'boolean'],
  tiles: [[], isTileList],
};

/** Absent is not damaged: a setting or a tile that the stored value predates takes its default. */
function salvage(stored) {
  const fields = Object.entries(FIELDS);
  const value = Object.fromEntries(
    fields.map(([name, [fallback, isValid]]) => [name, isValid(stored[name]) ? stored[name] : fallback]),
  );
  const unlisted = FEED_IDS.filter(id => !value.tiles.some(tile => tile.tileId === id));
  return {
    value: { ...value, tiles: [...value.tiles, ...unlisted.map(tileId => ({ tileId, visible: true }))] },
    intact: fields.every(([name, [, isValid]]) => stored[name] === undefined || isValid(stored[name])),
  };
}

/** A change applies at once. If it cannot be saved it still holds until the app closes, and goes out with the next. */
export function createSettings({ storage, newId, onSaveFailed }) {
  const store = createStore(() => ({ ...salvage({}).value, problem: null }));
  const changes = {};
  const saved = createSavedValue({
    storage,
    key: 'settings',
    migrations: MIGRATIONS,
    salvage,
    newId,
    onChange: (value, problem) => store.setState({ ...value, ...changes, problem }),
  });

  function change(fields) {
    Object.assign(changes, fields);
    store.setState(fields);
    return saved.update(value => ({ ...value, ...changes })).catch(onSaveFailed);
  }

  return {
    store,
    load: saved.load,
    change,

    showTile: (tileId, visible) =>
      change({
        tiles: store.getState().tiles.map(tile => (tile.tileId === tileId ? { tileId, visible } : tile)),
      }),

    moveTile(tileId, position) {
      const { tiles } = store.getState();
      const others = tiles.filter(tile => tile.tileId !== tileId);
      others.splice(
        Math.max(0, position),
        0,
        tiles.find(tile => tile.tileId === tileId),
      );
      return change({ tiles: others });
    },
  };
}
