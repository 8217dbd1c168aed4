// Calls the real providers.
import { feedReport, printReport } from './feedReport';

feedReport({ fetch, now: Date.now }).then(report => {
  console.log(printReport(report));
  process.exitCode = report.exitCode;
});
