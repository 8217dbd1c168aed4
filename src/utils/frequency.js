import { SECOND_MS } from './time';

export const FREQUENCY_STEP_MS = 15 * SECOND_MS;

// Whole millihertz, edges included: in floats, 49.8 is more than 0.2 from 50.
export const NOMINAL_MILLIHZ = 50000;
export const NORMAL_MILLIHZ = [49800, 50200];
export const STATUTORY_MILLIHZ = [49500, 50500];
/** Anything else is a placeholder, such as the 0.0 published in outages. */
export const PLAUSIBLE_MILLIHZ = [45000, 55000];

export const STATUS_NAMES = { normal: 'Normal', alert: 'Alert', abnormal: 'Abnormal' };

export const toMilliHz = hertz => Math.round(hertz * 1000);

export function frequencyStatus(milliHz) {
  if (milliHz >= NORMAL_MILLIHZ[0] && milliHz <= NORMAL_MILLIHZ[1]) return 'normal';
  return milliHz >= STATUTORY_MILLIHZ[0] && milliHz <= STATUTORY_MILLIHZ[1] ? 'alert' : 'abnormal';
}
