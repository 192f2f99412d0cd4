import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ALARM_SOUNDS, type AudibleLoop, type AudioLoop } from '../../src/domain/alarm/sounds';
import { SOUND_FILE_NAMES } from '../../src/platform/native/soundFileNames';
import { encodeWav } from './encodeWav';
import { SAMPLE_RATE_HZ, synthesizeLoop } from './synthesizeLoop';

const AUDIBLE_LOOPS: AudibleLoop[] = [...ALARM_SOUNDS, 'gpsLost'];
const FULL_SCALE = 0x7fff;

function readSoundFile(loop: AudioLoop): Buffer {
  return readFileSync(path.join(__dirname, '../../assets/sounds', SOUND_FILE_NAMES[loop]));
}

function getRmsLevelDbfs(samples: Int16Array): number {
  const sumOfSquares = samples.reduce((sum, sample) => sum + (sample / FULL_SCALE) ** 2, 0);
  return 10 * Math.log10(sumOfSquares / samples.length);
}

describe.each(AUDIBLE_LOOPS)('%s', (loop) => {
  const samples = synthesizeLoop(loop);

  it('has an RMS level above −9 dBFS', () => {
    expect(getRmsLevelDbfs(samples)).toBeGreaterThan(-9);
  });

  it('starts at zero amplitude', () => {
    expect(samples[0]).toBe(0);
  });

  it('keeps its slope across the loop boundary', () => {
    const slopeBefore = samples[0] - samples[samples.length - 1];
    const slopeAfter = samples[1] - samples[0];

    expect(Math.abs(slopeAfter - slopeBefore)).toBeLessThan(FULL_SCALE / 100);
  });

  it('is shorter than the 30 s limit of an iOS notification sound', () => {
    expect(samples.length / SAMPLE_RATE_HZ).toBeLessThan(30);
  });

  it('matches the committed file', () => {
    expect(readSoundFile(loop).equals(encodeWav(samples, SAMPLE_RATE_HZ))).toBe(true);
  });
});

it('has only zero samples in the committed silent file', () => {
  const sampleCount = synthesizeLoop('silence').length;
  const expectedWav = encodeWav(new Int16Array(sampleCount), SAMPLE_RATE_HZ);

  expect(readSoundFile('silence').equals(expectedWav)).toBe(true);
});
