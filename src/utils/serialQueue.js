/** Returns a function that runs async jobs one at a time, in order. A failed job does not stop the next. */
export function createSerialQueue() {
  let last = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
