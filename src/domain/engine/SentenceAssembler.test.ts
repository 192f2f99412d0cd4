import * as fc from 'fast-check';

import {
  encodeDynamicSentence,
  encodeRapidSentence,
  formatSentence,
} from '../../../dev/simulator/encodeFrame';
import { decodeSentence } from './decodeSentence';
import { SentenceAssembler } from './SentenceAssembler';

const PROPERTY_OPTIONS = { seed: 127_489, numRuns: 1000 };
const BUFFER_LIMIT = 512;
const FIRST = encodeRapidSentence({ rpm: 3200 }).trimEnd();
const SECOND = encodeDynamicSentence({ coolantC: 80 }).trimEnd();

function assembleChunks(chunks: string[]): string[] {
  const assembler = new SentenceAssembler();
  return chunks.flatMap((chunk) => assembler.appendChunk(chunk));
}

/** Splits `text` into chunks, cycling through `chunkLengths`. */
function splitText(text: string, chunkLengths: number[]): string[] {
  const chunks: string[] = [];
  for (let index = 0; index < text.length;) {
    const chunkLength = chunkLengths[chunks.length % chunkLengths.length];
    chunks.push(text.slice(index, index + chunkLength));
    index += chunkLength;
  }
  return chunks;
}

function createSentenceOfLength(length: number): string {
  return `$${'A'.repeat(length - '$*00'.length)}*00`;
}

it('joins a sentence from 20-byte notifications', () => {
  expect(assembleChunks(splitText(`${SECOND}\r\n`, [20]))).toEqual([SECOND]);
});

it('returns a sentence at its last checksum digit, without waiting for a line end', () => {
  const assembler = new SentenceAssembler();
  expect(assembler.appendChunk(FIRST.slice(0, -1))).toEqual([]);
  expect(assembler.appendChunk(FIRST.slice(-1))).toEqual([FIRST]);
});

it('handles a notification that holds parts of two sentences', () => {
  const chunks = [
    FIRST.slice(0, 40),
    `${FIRST.slice(40)}\r\n${SECOND.slice(0, 9)}`,
    SECOND.slice(9),
  ];
  expect(assembleChunks(chunks)).toEqual([FIRST, SECOND]);
});

it.each(['', '\n', '\r\n'])('separates sentences with the line end %j', (lineEnd) => {
  expect(assembleChunks([FIRST + lineEnd + SECOND + lineEnd])).toEqual([FIRST, SECOND]);
});

it('drops bytes outside a sentence', () => {
  expect(assembleChunks([`OK+CONN*00\x00\xff${FIRST}OK+LOST`])).toEqual([FIRST]);
});

it.each([1, 30, FIRST.length - 2, FIRST.length - 1])(
  'drops a sentence that the next $ cuts off after %d characters',
  (length) => {
    expect(assembleChunks([FIRST.slice(0, length), SECOND])).toEqual([SECOND]);
  },
);

it('returns a sentence of 512 characters', () => {
  const sentence = createSentenceOfLength(BUFFER_LIMIT);
  expect(assembleChunks(splitText(sentence, [1]))).toEqual([sentence]);
});

it('drops a sentence of 513 characters and returns the next one', () => {
  const stream = createSentenceOfLength(BUFFER_LIMIT + 1) + FIRST;
  expect(assembleChunks(splitText(stream, [20]))).toEqual([FIRST]);
});

describe('on generated streams', () => {
  const byteText = fc
    .uint8Array({ maxLength: 40 })
    .map((bytes) => String.fromCharCode(...Array.from(bytes)));
  const fragment = fc.oneof(
    byteText,
    fc.constantFrom('$', '*', ',', '\r\n', '$PCDIN,', '$PCDIN,01F201,', FIRST, SECOND),
    fc.nat(SECOND.length).map((length) => SECOND.slice(0, length)),
    fc.integer({ min: 490, max: 530 }).map((length) => 'A'.repeat(length)),
    // A correct checksum lets arbitrary bytes reach the field parser.
    byteText.map((payload) => formatSentence(`PCDIN,01F200,0,0,${payload}`)),
    fc
      .stringMatching(/^[0-9A-F]{48,56}$/)
      .map((payload) => formatSentence(`PCDIN,01F201,0,0,${payload}`)),
  );
  const stream = fc.array(fragment, { maxLength: 30, size: 'max' }).map((parts) => parts.join(''));
  const chunkLengths = fc.array(fc.integer({ min: 1, max: 244 }), { minLength: 1 });

  it('returns the same sentences for any split into notifications', () => {
    fc.assert(
      fc.property(stream, chunkLengths, (text, lengths) => {
        expect(assembleChunks(splitText(text, lengths))).toEqual(assembleChunks([text]));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns an intact sentence after any bytes', () => {
    fc.assert(
      fc.property(stream, chunkLengths, (text, lengths) => {
        expect(assembleChunks(splitText(text + FIRST, lengths)).at(-1)).toBe(FIRST);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never throws while assembling and decoding', () => {
    fc.assert(
      fc.property(stream, chunkLengths, (text, lengths) => {
        expect(() => assembleChunks(splitText(text, lengths)).map(decodeSentence)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never retains more than 512 characters', () => {
    fc.assert(
      fc.property(stream, chunkLengths, (text, lengths) => {
        const assembler = new SentenceAssembler();
        const retainedLengths = splitText(text, lengths).map((chunk) => {
          assembler.appendChunk(chunk);
          return Object.values(assembler).join('').length;
        });
        expect(Math.max(...retainedLengths)).toBeLessThanOrEqual(BUFFER_LIMIT);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
