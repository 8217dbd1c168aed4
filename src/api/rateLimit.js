import { isWithin } from '../utils/time';

/** Holds requests to `calls` in any `periodMs`. One that got no reply never reached the provider, so it is not counted. */
export function createRateLimit({ calls, periodMs, now }) {
  let recent = [];

  function waitMs() {
    recent = recent.filter(call => isWithin(periodMs, call.timeMs, now()));
    return recent.length < calls ? 0 : recent[0].timeMs + periodMs - now();
  }

  return {
    isFull: () => waitMs() > 0,
    async run(request) {
      while (waitMs() > 0) await new Promise(resolve => setTimeout(resolve, waitMs()));
      const call = { timeMs: now() };
      recent.push(call);
      try {
        return await request();
      } catch (error) {
        if (error.replied === false) recent = recent.filter(other => other !== call);
        throw error;
      }
    },
  };
}
