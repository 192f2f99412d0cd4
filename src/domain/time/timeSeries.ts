export interface TimedValue {
  timestampMs: number;
  value: number;
}

/**
 * Appends `sample` and drops what is more than `durationMs` older. It also drops later samples,
 * which exist after the system clock is set back, so the series stays in time order.
 */
export function appendToSeries(
  series: readonly TimedValue[],
  sample: TimedValue,
  durationMs: number,
): TimedValue[] {
  const retainedSamples = series.filter(
    ({ timestampMs }) =>
      timestampMs >= sample.timestampMs - durationMs && timestampMs < sample.timestampMs,
  );
  return [...retainedSamples, sample];
}

/** Splits the series wherever consecutive samples are more than `maximumGapMs` apart. */
export function splitAtGaps(series: readonly TimedValue[], maximumGapMs: number): TimedValue[][] {
  const segments: TimedValue[][] = [];
  let segment: TimedValue[] = [];
  let previousTimestampMs = Number.NEGATIVE_INFINITY;
  for (const sample of series) {
    if (sample.timestampMs - previousTimestampMs > maximumGapMs) {
      segment = [];
      segments.push(segment);
    }
    segment.push(sample);
    previousTimestampMs = sample.timestampMs;
  }
  return segments;
}
