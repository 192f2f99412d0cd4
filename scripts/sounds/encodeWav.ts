const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;

/** Encodes mono 16-bit linear PCM, which both platforms accept as a notification sound. */
export function encodeWav(samples: Int16Array, sampleRateHz: number): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // Linear PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(sampleRateHz, 24);
  wav.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 28); // Byte rate
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Block alignment
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34); // Bit depth
  wav.write('data', 36);
  wav.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(sample, HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE);
  });
  return wav;
}
