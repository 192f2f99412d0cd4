import type { AppOptions, BrowserApp } from '../e2e/openApp';

/** One state of a screen. Each file in states/ exports a list of them as its default. */
export interface ScreenState extends Omit<AppOptions, 'theme' | 'viewport' | 'deviceScaleFactor'> {
  /** The start of the file name, for example `dashboard-overheat`. */
  name: string;
  /** Brings the opened app into the state. */
  prepare?(app: BrowserApp): Promise<unknown>;
  /** The text that is scrolled to the top, after the text has been scaled. */
  topText?: string;
}
