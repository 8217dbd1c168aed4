// What counts as a possible value, both ends included. The parsers and the cache check the same limits.
export const DEMAND_MW = [1, 100_000];
export const OUTPUT_MW = [0, 1_000_000];
export const EMBEDDED_MW = [0, 100_000];
export const FLOW_MW = [-100_000, 100_000];
export const CARBON_GRAMS = [1, 2000];
export const PRICE_GBP = [-100_000, 100_000];
export const GAS_GWH = [1, 200_000];
