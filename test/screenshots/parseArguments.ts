import { parseArgs } from 'node:util';
import type { ViewportSize } from 'playwright-core';

const THEMES = ['dark', 'light'] as const;

export type Theme = (typeof THEMES)[number];

export interface Arguments {
  nameFilters: string[];
  viewports: ViewportSize[];
  themes: Theme[];
  textScales: number[];
  pixelRatio: number;
}

function parseViewport(size: string): ViewportSize {
  const match = /^(\d+)x(\d+)$/.exec(size);
  if (!match) throw new Error(`Expected --size as WIDTHxHEIGHT: size=${size}`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

function parseScale(optionName: string, text: string): number {
  const scale = Number(text);
  if (!(scale > 0)) throw new Error(`Expected a positive --${optionName}: value=${text}`);
  return scale;
}

export function parseArguments(): Arguments {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', multiple: true, default: ['390x844'] },
      'text-scale': { type: 'string', multiple: true, default: ['1'] },
      'pixel-ratio': { type: 'string', default: '2' },
      theme: { type: 'string' },
    },
  });
  const themes = THEMES.filter((theme) => theme === (values.theme ?? theme));
  if (themes.length === 0) throw new Error(`Expected --theme dark or light: theme=${values.theme}`);
  return {
    nameFilters: positionals,
    viewports: values.size.map(parseViewport),
    themes,
    textScales: values['text-scale'].map((text) => parseScale('text-scale', text)),
    pixelRatio: parseScale('pixel-ratio', values['pixel-ratio']),
  };
}
