import { formatNumber, withUnit } from './formatNumber';

/** How a stored number is shown: divided by `per`, to `decimals` places. */
const unit = (symbol, per, decimals) => ({ symbol, per, decimals });

export const HERTZ = unit('Hz', 1000, 3);
export const MEGAWATTS = unit('MW', 1, 0);
export const GIGAWATTS = unit('GW', 1000, 1);
export const GRAMS_PER_KWH = unit('gCO₂/kWh', 1, 0);
export const PERCENT = unit('%', 1, 1);
export const POUNDS_PER_MWH = unit('£/MWh', 100, 2);
export const GIGAWATT_HOURS = unit('GWh', 1, 0);

export const DEMAND_UNITS = { GW: GIGAWATTS, MW: MEGAWATTS };

export const formatFigure = (stored, { per, decimals }) => formatNumber(stored / per, decimals);

export const formatQuantity = (stored, shownIn) => withUnit(formatFigure(stored, shownIn), shownIn.symbol);
