// Work becomes obsolete in one way: its AbortSignal is aborted. Whoever catches an error checks the signal first.

/** For work that nobody will cancel. */
export const NEVER_ABORTED = new AbortController().signal;

export function throwIfAborted(signal) {
  if (signal.aborted) throw new Error('Cancelled');
}

/** Settles as the promise does, or rejects as soon as the signal is aborted. */
export const untilAborted = (promise, signal) =>
  new Promise((resolve, reject) => {
    const cancel = () => reject(new Error('Cancelled'));
    if (signal.aborted) cancel();
    signal.addEventListener('abort', cancel);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', cancel));
  });

export function sleep(durationMs, signal) {
  let timer;
  const slept = new Promise(resolve => {
    timer = setTimeout(resolve, durationMs);
  });
  return untilAborted(slept, signal).finally(() => clearTimeout(timer));
}
