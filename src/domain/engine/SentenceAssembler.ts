const MAXIMUM_SENTENCE_LENGTH = 512;
const CHECKSUM_SUFFIX_LENGTH = '*00'.length;

/** Joins BLE notifications into sentences, from `$` to the second character after `*`. */
export class SentenceAssembler {
  /** The incomplete sentence at the end of the previous chunk, starting with `$`, or ''. */
  private pendingText = '';

  /** Returns the sentences that `chunk` completes. Any other text is dropped. */
  appendChunk(chunk: string): string[] {
    const [, ...candidates] = (this.pendingText + chunk).split('$');
    const sentences: string[] = [];
    this.pendingText = '';
    candidates.forEach((candidate, index) => {
      const text = `$${candidate}`;
      const asteriskIndex = text.indexOf('*');
      const sentenceLength = asteriskIndex + CHECKSUM_SUFFIX_LENGTH;
      if (asteriskIndex !== -1 && sentenceLength <= text.length) {
        if (sentenceLength <= MAXIMUM_SENTENCE_LENGTH) {
          sentences.push(text.slice(0, sentenceLength));
        }
      } else if (index === candidates.length - 1 && text.length < MAXIMUM_SENTENCE_LENGTH) {
        this.pendingText = text;
      }
    });
    return sentences;
  }
}
