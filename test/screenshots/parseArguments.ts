import { parseArgs } from 'node:util';
import type { ViewportSize } from 'playwright-core';

const DEFAULT_SIZE = '390x844';
const THEMES = ['dark', 'light'] as const;

/** One way to show a state. */
export interface Variant {
  theme: (typeof THEMES)[number];
  viewport: ViewportSize;
  textScale: number;
  /** Follows the state's name in the file name, for example `-dark-360x640`. */
  fileSuffix: string;
}

function parseViewport(size: string): ViewportSize {
  const match = /^(\d+)x(\d+)$/.exec(size);
  if (!match) throw new Error(`Expected --size as WIDTHxHEIGHT: size=${size}`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

export function parseArguments(): { nameFilters: string[]; variants: Variant[] } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', multiple: true, default: [DEFAULT_SIZE] },
      'text-scale': { type: 'string', default: '1' },
      theme: { type: 'string' },
    },
  });
  const themes = THEMES.filter((theme) => theme === (values.theme ?? theme));
  if (themes.length === 0) throw new Error(`Expected --theme dark or light: theme=${values.theme}`);
  const textScale = Number(values['text-scale']);
  if (!(textScale > 0)) {
    throw new Error(`Expected a positive --text-scale: textScale=${values['text-scale']}`);
  }

  const scaleSuffix = textScale === 1 ? '' : `-text${Math.round(textScale * 100)}`;
  const variants = values.size.flatMap((size) =>
    themes.map((theme) => ({
      theme,
      viewport: parseViewport(size),
      textScale,
      fileSuffix: `-${theme}${size === DEFAULT_SIZE ? '' : `-${size}`}${scaleSuffix}`,
    })),
  );
  return { nameFilters: positionals, variants };
}
