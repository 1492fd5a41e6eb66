const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT = 1;
const MAX_SAMPLE_VALUE = 32_767;

export const getSampleByteOffset = (sampleIndex: number): number =>
  HEADER_BYTES + sampleIndex * BYTES_PER_SAMPLE;

/** Encodes the header of a 16-bit mono PCM WAV file. */
export const encodeWavHeader = (sampleCount: number, sampleRate: number) => {
  const bytes = new Uint8Array(HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  const dataBytes = sampleCount * BYTES_PER_SAMPLE;
  const writeTag = (offset: number, tag: string) =>
    bytes.set(new TextEncoder().encode(tag), offset);

  writeTag(0, 'RIFF');
  view.setUint32(4, HEADER_BYTES - 8 + dataBytes, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // format chunk size
  view.setUint16(20, PCM_FORMAT, true);
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, dataBytes, true);
  return bytes;
};

/** Encodes samples in [-1, 1]. Every supported CPU is little-endian, as WAV is. */
export const encodeSamples = (samples: Float32Array) =>
  new Uint8Array(
    Int16Array.from(samples, (sample) => Math.round(sample * MAX_SAMPLE_VALUE)).buffer,
  );
