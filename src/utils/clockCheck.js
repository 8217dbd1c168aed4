import { isWithin, MINUTE_MS, SECOND_MS } from './time';

/** A smaller difference may be only the time that a reply took to arrive. */
export const IGNORED_MS = 30 * SECOND_MS;
/** So that providers which disagree cannot move the clock to and fro. */
const HOLD_AFTER_FORWARD_MS = 5 * MINUTE_MS;
/** How long one provider's word waits for another's. */
const CLAIM_LASTS_MS = MINUTE_MS;

const agree = (a, b) => Math.max(a.leastMs, b.leastMs) - Math.min(a.mostMs, b.mostMs) < IGNORED_MS;

/**
 * Returns `(provider, sent, nowMs) => moveMs`: how far to move the clock, given the range in which a good reply was sent.
 * A cache can only make a reply look old, so one reply moves it forward, but it takes two providers to move it back.
 */
export function createClockCheck() {
  /** By provider, the least and the most that its last reply would have the clock move. */
  const claims = new Map();
  let movedForwardToMs = null;

  function moveBackMs(claim, nowMs) {
    if (isWithin(HOLD_AFTER_FORWARD_MS, movedForwardToMs, nowMs)) return 0;
    const behind = [...claims.values()].filter(
      ({ mostMs, heardMs }) => mostMs <= -IGNORED_MS && isWithin(CLAIM_LASTS_MS, heardMs, nowMs),
    );
    const second = behind.includes(claim) && behind.find(other => other !== claim && agree(other, claim));
    return second ? Math.min(claim.mostMs, second.mostMs) : 0;
  }

  return (provider, sent, nowMs) => {
    const claim = { leastMs: sent.fromMs - nowMs, mostMs: sent.toMs - nowMs, heardMs: nowMs };
    claims.set(provider, claim);
    const moveMs = claim.leastMs >= IGNORED_MS ? claim.leastMs : moveBackMs(claim, nowMs);
    if (moveMs > 0) movedForwardToMs = nowMs + moveMs;
    if (moveMs !== 0) claims.clear();
    return moveMs;
  };
}
