import { createStore } from 'zustand/vanilla';
import { DEMAND_UNITS } from '../utils/units';
import { FEED_IDS } from './feeds';
import { createSavedValue } from './savedValue';

export const REFRESH_MINUTES = [0, 5, 15, 30];

const isTileList = tiles =>
  Array.isArray(tiles) &&
  tiles.length === FEED_IDS.length &&
  FEED_IDS.every(id => tiles.some(tile => tile?.tileId === id && typeof tile.visible === 'boolean'));

/** Each field's default and check. A tile's position is its place in `tiles`. */
const FIELDS = {
  demandUnit: ['GW', unit => Object.keys(DEMAND_UNITS).includes(unit)],
  refreshMinutes: [5, minutes => REFRESH_MINUTES.includes(minutes)],
  disclaimerAccepted: [false, accepted => typeof accepted === 'boolean'],
  tiles: [FEED_IDS.map(tileId => ({ tileId, visible: true })), isTileList],
};

function salvage(stored) {
  const fields = Object.entries(FIELDS);
  return {
    value: Object.fromEntries(
      fields.map(([name, [fallback, isValid]]) => [name, isValid(stored?.[name]) ? stored[name] : fallback]),
    ),
    whole: fields.every(([name, [, isValid]]) => isValid(stored?.[name])),
  };
}

/** A change applies at once. If it cannot be saved it still holds until the app closes, and goes out with the next. */
export function createSettings({ storage, newId, onSaveFailed }) {
  const store = createStore(() => ({ ...salvage(undefined).value, problem: null }));
  const changes = {};
  const saved = createSavedValue({
    storage,
    key: 'settings',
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
