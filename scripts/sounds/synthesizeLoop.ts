import type { AudioLoop } from '../../src/domain/alarm/sounds';

export const SAMPLE_RATE_HZ = 22_050;

/** A notification plays its sound once, so each file holds several periods of its pattern. */
const LOOP_DURATION_S = 8;
const PEAK_AMPLITUDE = 0.98;
/** Each tone fades in and out over this time, because a step in amplitude is heard as a click. */
const FADE_DURATION_S = 0.008;

/** Returns the unscaled amplitude at `timeS`. */
type Signal = (timeS: number) => number;

interface Tone {
  startS: number;
  durationS: number;
  frequenciesHz: number[];
}

/** Amplitudes of harmonics 1, 2, 3, …: a band-limited square wave and a brassy sawtooth. */
const SQUARE_HARMONICS = [1, 0, 1 / 3];
const BRASS_HARMONICS = [1, 0.9, 0.7, 0.5, 0.3, 0.2];

function sumHarmonics(harmonics: number[], phaseCycles: number): number {
  return harmonics.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin(2 * Math.PI * (index + 1) * phaseCycles),
    0,
  );
}

function getToneAmplitude(tone: Tone, harmonics: number[], toneTimeS: number): number {
  const distanceToEdgeS = Math.min(toneTimeS, tone.durationS - toneTimeS);
  const envelope = Math.min(1, distanceToEdgeS / FADE_DURATION_S);
  // Saturation raises the loudness without raising the peak.
  return tone.frequenciesHz.reduce(
    (sum, frequencyHz) =>
      sum + envelope * Math.tanh(sumHarmonics(harmonics, frequencyHz * toneTimeS)),
    0,
  );
}

/** Repeats `tones`, which must not overlap, every `periodS`, which must divide LOOP_DURATION_S. */
function createToneSignal(periodS: number, harmonics: number[], tones: Tone[]): Signal {
  return (timeS) => {
    const periodTimeS = timeS % periodS;
    const tone = tones.find(
      ({ startS, durationS }) => periodTimeS >= startS && periodTimeS < startS + durationS,
    );
    return tone ? getToneAmplitude(tone, harmonics, periodTimeS - tone.startS) : 0;
  };
}

/** Sweeps 750–1650 Hz once a second. Each sweep spans exactly 1200 cycles, so its phase is continuous. */
function getSirenAmplitude(timeS: number): number {
  const centerHz = 1200;
  const deviationHz = 450;
  const sweepCycles = (deviationHz * Math.sin(2 * Math.PI * timeS)) / (2 * Math.PI);
  return sumHarmonics(SQUARE_HARMONICS, centerHz * timeS - sweepCycles);
}

const SIGNALS: Record<AudioLoop, Signal> = {
  siren: getSirenAmplitude,
  // Five short blasts, the danger signal at sea.
  horn: createToneSignal(
    4,
    BRASS_HARMONICS,
    [0, 0.72, 1.44, 2.16, 2.88].map((startS) => ({
      startS,
      durationS: 0.58,
      frequenciesHz: [440, 554],
    })),
  ),
  // Four fast beeps, in the band where phone speakers and the ear are most sensitive.
  beeps: createToneSignal(
    1,
    [1],
    [0, 0.2, 0.4, 0.6].map((startS) => ({ startS, durationS: 0.13, frequenciesHz: [2700] })),
  ),
  // Three falling notes, unlike any of the selectable sounds.
  gpsLost: createToneSignal(2, SQUARE_HARMONICS, [
    { startS: 0, durationS: 0.3, frequenciesHz: [1568] },
    { startS: 0.35, durationS: 0.3, frequenciesHz: [1175] },
    { startS: 0.7, durationS: 0.7, frequenciesHz: [784] },
  ]),
  silence: () => 0,
};

/** Returns the 16-bit mono samples of `loop`, normalized to PEAK_AMPLITUDE. */
export function synthesizeLoop(loop: AudioLoop): Int16Array {
  const amplitudes = Float64Array.from({ length: LOOP_DURATION_S * SAMPLE_RATE_HZ }, (_, index) =>
    SIGNALS[loop](index / SAMPLE_RATE_HZ),
  );
  const peak = amplitudes.reduce((maximum, amplitude) => Math.max(maximum, Math.abs(amplitude)), 0);
  const gain = peak === 0 ? 0 : (PEAK_AMPLITUDE * 0x7fff) / peak;
  return Int16Array.from(amplitudes, (amplitude) => Math.round(amplitude * gain));
}
