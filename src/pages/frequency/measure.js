import { EdgeLabels } from '../../components/charts/StatutoryEdges';
import { FrequencyBackdrop, FrequencyMarks } from '../../components/charts/FrequencyMarks';
import { frequencyAxis } from '../../utils/chart/valueAxis';
import { frequencyStatus, STATUS_NAMES } from '../../utils/frequency';
import { HERTZ } from '../../utils/units';

/** See components/charts/RangeChart.jsx. */
export const FREQUENCY_MEASURE = {
  name: 'Frequency',
  unit: HERTZ,
  seconds: true,
  maxHeightPx: 280,
  statisticNames: ['Lowest reading', 'Highest reading', 'Mean'],
  bandName: milliHz => STATUS_NAMES[frequencyStatus(milliHz)],
  axis: frequencyAxis,
  Backdrop: FrequencyBackdrop,
  Marks: FrequencyMarks,
  Labels: EdgeLabels,
};

/** A column for each reading, up to four hours of them. */
export const CLOSE_UP_MEASURE = { ...FREQUENCY_MEASURE, maxColumns: 960 };
