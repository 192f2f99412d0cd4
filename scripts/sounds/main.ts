import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { AudioLoop } from '../../src/domain/alarm/sounds';
import { SOUND_FILE_NAMES } from '../../src/platform/native/soundFileNames';
import { encodeWav } from './encodeWav';
import { SAMPLE_RATE_HZ, synthesizeLoop } from './synthesizeLoop';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');

for (const loop of Object.keys(SOUND_FILE_NAMES) as AudioLoop[]) {
  const outputPath = path.join(OUTPUT_DIRECTORY, SOUND_FILE_NAMES[loop]);
  writeFileSync(outputPath, encodeWav(synthesizeLoop(loop), SAMPLE_RATE_HZ));
  console.log(`Wrote ${outputPath}`);
}
