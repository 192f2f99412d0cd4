import type { Clock } from '../../src/platform/Clock';
import { type FakeModuleLink, SIMULATED_MODULE } from './FakeModuleLink';
import { type EngineProfile, SimulatedEngine } from './SimulatedEngine';

/** PGN 127488 is sent at this interval, and PGN 127489 at every fifth one. */
const RAPID_INTERVAL_MS = 100;
const TICKS_PER_DYNAMIC_FRAME = 5;
const SENTENCES_PER_CORRUPTION = 7;

/** Flips one bit of the last payload digit, so that the checksum no longer matches. */
function corruptSentence(sentence: string): string {
  const index = sentence.indexOf('*') - 1;
  const corruptDigit = String.fromCharCode(sentence.charCodeAt(index) ^ 1);
  return sentence.slice(0, index) + corruptDigit + sentence.slice(index + 1);
}

/** Sends the sentences of its engines through the link. */
export class SimulatedModule {
  /** While false, the BLE link stays open but delivers no notifications. */
  isSending = true;
  /** While true, every seventh sentence fails its checksum. */
  isCorrupting = false;
  /** The index is the engine instance. */
  private readonly engines: SimulatedEngine[];
  private tickCount = 0;
  private sentenceCount = 0;

  constructor(
    private readonly moduleLink: FakeModuleLink,
    engineProfiles: EngineProfile[],
  ) {
    this.engines = engineProfiles.map((profile, index) => new SimulatedEngine(index, profile));
  }

  getEngine(engineInstance: number): SimulatedEngine {
    const engine = this.engines[engineInstance];
    if (!engine) throw new Error(`No simulated engine: engineInstance=${engineInstance}`);
    return engine;
  }

  /** `startTimeMs` is second 0 of the engine profiles. */
  startSending(clock: Clock, startTimeMs: number): void {
    clock.startInterval(
      () => this.sendDueSentences((clock.getTimeMs() - startTimeMs) / 1000),
      RAPID_INTERVAL_MS,
    );
  }

  private sendDueSentences(seconds: number): void {
    this.tickCount += 1;
    if (!this.isSending || this.moduleLink.connectedModuleId !== SIMULATED_MODULE.id) return;
    for (const engine of this.engines) {
      this.sendSentence(engine.encodeRapidSentence(seconds));
      if (this.tickCount % TICKS_PER_DYNAMIC_FRAME === 0) {
        this.sendSentence(engine.encodeDynamicSentence(seconds));
      }
    }
  }

  private sendSentence(sentence: string): void {
    this.sentenceCount += 1;
    const isCorrupt = this.isCorrupting && this.sentenceCount % SENTENCES_PER_CORRUPTION === 0;
    this.moduleLink.sendText(isCorrupt ? corruptSentence(sentence) : sentence);
  }
}
