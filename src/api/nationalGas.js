import { isoDate, parseDate, parseInstant } from '../utils/isoTime';
import { GAS_GWH } from '../utils/limits';
import { malformedError } from './FeedError';
import { numberIn, readPoints } from './rows';

export const NATIONAL_GAS = 'National Gas';
export const GAS_URL = 'https://api.nationalgas.com/operationaldata/v1/publications/gasday';
/** Medium- and long-range storage, without LNG. */
const STOCK_ITEM = 'PUBOBJ2350';

export const gasBody = ({ fromMs, toMs }) =>
  JSON.stringify({
    fromDate: isoDate(fromMs),
    toDate: isoDate(toMs),
    publicationIds: [STOCK_ITEM],
    latestValue: 'Y',
  });

export function parseGas(json, range) {
  if (!Array.isArray(json)) throw malformedError(NATIONAL_GAS);
  const items = json.filter(item => item?.publicationId === STOCK_ITEM && Array.isArray(item.publications));
  if (json.length > 0 && items.length === 0) throw malformedError(NATIONAL_GAS);
  return readPoints(
    items.flatMap(item => item.publications),
    {
      provider: NATIONAL_GAS,
      range,
      field: 'value',
      read: row => ({
        timeMs: parseDate(row.applicableFor),
        value: numberIn(row.value, GAS_GWH),
        rank: parseInstant(row.generatedTimeStamp),
      }),
    },
  );
}
