// Calls the real providers.
import { createLiveFeed } from '../src/api/liveFeed';
import { feedReport } from './feedReport';

feedReport(createLiveFeed(), Date.now()).then(({ lines, exitCode }) => {
  console.log(lines.join('\n'));
  process.exitCode = exitCode;
});
