import pLimit from 'p-limit';

import { SentenceAssembler } from '../../domain/engine/SentenceAssembler';
import type { ModuleLink } from '../../platform/ModuleLink';

interface LinkListeners {
  onSentence(sentence: string): void;
  onOpen(moduleName: string | null): void;
  /** The attempt failed or the open link broke. Not called for `closeLink`. */
  onFailure(wasOpen: boolean): void;
}

/** Owns the one BLE link, so that attempts never overlap and a replaced link's callbacks are ignored. */
export class LinkController {
  status: 'closed' | 'opening' | 'open' = 'closed';
  /** Identifies the current attempt; callbacks of earlier ones are ignored. */
  private attemptId = 0;
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly moduleLink: ModuleLink,
    private readonly listeners: LinkListeners,
  ) {}

  /** Replaces any open link or pending attempt. Never rejects. */
  async openLink(moduleId: string, timeoutMs: number | null): Promise<void> {
    const disconnection = this.closeLink();
    const attemptId = this.attemptId;
    const isCurrent = (): boolean => attemptId === this.attemptId;
    const handleFailure = (): void => {
      if (!isCurrent()) return;
      const wasOpen = this.status === 'open';
      void this.closeLink();
      this.listeners.onFailure(wasOpen);
    };
    this.status = 'opening';
    await disconnection;
    if (!isCurrent()) return;

    const assembler = new SentenceAssembler();
    const onNotification = (chunk: string): void => {
      if (!isCurrent()) return;
      for (const sentence of assembler.appendChunk(chunk)) this.listeners.onSentence(sentence);
    };
    await this.moduleLink
      .connect({ moduleId, timeoutMs, onNotification, onClose: handleFailure })
      .then(({ name }) => {
        if (!isCurrent()) return;
        this.status = 'open';
        this.listeners.onOpen(name);
      }, handleFailure);
  }

  closeLink(): Promise<void> {
    const needsDisconnect = this.status !== 'closed';
    this.attemptId += 1;
    this.status = 'closed';
    return this.runExclusively(() => (needsDisconnect ? this.moduleLink.disconnect() : undefined));
  }
}
