/**
 * Returns a list that receives each element created by `new Audio()`. expo-audio neither exposes
 * its elements nor adds them to the document.
 */
export function trackAudioElements(): readonly HTMLAudioElement[] {
  const elements: HTMLAudioElement[] = [];
  window.Audio = class extends Audio {
    constructor(sourceUrl?: string) {
      super(sourceUrl);
      elements.push(this);
    }
  };
  return elements;
}
