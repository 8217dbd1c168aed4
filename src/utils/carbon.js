export const CARBON_BANDS = [
  { id: 'veryLow', name: 'Very low', belowG: 50 },
  { id: 'low', name: 'Low', belowG: 150 },
  { id: 'moderate', name: 'Moderate', belowG: 250 },
  { id: 'high', name: 'High', belowG: 350 },
  { id: 'veryHigh', name: 'Very high', belowG: Infinity },
];

export const carbonBand = gramsPerKWh => CARBON_BANDS.find(band => Math.round(gramsPerKWh) < band.belowG);
