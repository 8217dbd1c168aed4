export const CARBON_BANDS = [
  { id: 'veryLow', name: 'Very low', belowG: 50 },
  { id: 'low', name: 'Low', belowG: 150 },
  { id: 'moderate', name: 'Moderate', belowG: 250 },
  { id: 'high', name: 'High', belowG: 350 },
  { id: 'veryHigh', name: 'Very high', belowG: Infinity },
];

export const carbonBand = gramsPerKWh => CARBON_BANDS.find(band => Math.round(gramsPerKWh) < band.belowG);

/** "under 50", "50–149" or "350 and over". */
export function describeBandLimits(band) {
  const fromG = CARBON_BANDS[CARBON_BANDS.indexOf(band) - 1]?.belowG;
  if (!fromG) return `under ${band.belowG}`;
  return band.belowG === Infinity ? `${fromG} and over` : `${fromG}–${band.belowG - 1}`;
}
