const point = (x, y) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Splits rows into stretches with no slot missing. */
export function unbrokenRuns(rows, stepMs) {
  const runs = [];
  rows.forEach((row, i) => {
    if (i === 0 || row.timeMs - rows[i - 1].timeMs > stepMs) runs.push([]);
    runs[runs.length - 1].push(row);
  });
  return runs;
}

/** One closed path per key, the first at the bottom. Each row sits mid-slot, and a missing slot leaves a gap. */
export function stackedAreas(rows, keys, stepMs, xScale, yScale) {
  const runs = unbrokenRuns(rows, stepMs);
  const edge = (run, depth) => {
    const y = row => yScale.at(keys.slice(0, depth).reduce((sum, key) => sum + row.values[key], 0));
    const last = run[run.length - 1];
    return [
      point(xScale.at(run[0].timeMs), y(run[0])),
      ...run.map(row => point(xScale.at(row.timeMs + stepMs / 2), y(row))),
      point(xScale.at(last.timeMs + stepMs), y(last)),
    ];
  };
  return keys.map((key, i) => ({
    key,
    path: runs.map(run => `M${[...edge(run, i + 1), ...edge(run, i).reverse()].join('L')}Z`).join(''),
  }));
}
