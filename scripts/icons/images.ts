import { type DialColors, drawDial } from './drawDial';

interface Image {
  fileName: string;
  sizePx: number;
  svg: string;
}

const DIAL_COLORS: DialColors = {
  arcColor: '#38BDF8',
  trackColor: '#273449',
  redlineColor: '#EF4444',
  needleColor: '#7DD3FC',
  tickColor: '#64748B',
};
/** Android uses only the alpha channel of themed and notification icons. */
const MASK_COLORS: DialColors = {
  arcColor: '#FFFFFF',
  trackColor: 'none',
  redlineColor: '#FFFFFF',
  needleColor: '#FFFFFF',
  tickColor: null,
};

const BACKGROUND = `<radialGradient id="background" cx="50%" cy="32%" r="80%">
    <stop offset="0" stop-color="#14284A" />
    <stop offset="1" stop-color="#020617" />
  </radialGradient>
  <rect x="-100" y="-100" width="200" height="200" fill="url(#background)" />`;

/** `widthRatio` is the dial's share of the image width. */
function drawScaledDial(colors: DialColors, widthRatio: number): string {
  return `<g transform="scale(${widthRatio})">${drawDial(colors)}</g>`;
}

function createImage(fileName: string, sizePx: number, content: string): Image {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-100 -100 200 200">${content}</svg>`;
  return { fileName, sizePx, svg };
}

/** A launcher may mask all but a circle of 61 % of an adaptive icon's width. */
const ADAPTIVE_WIDTH_RATIO = 0.49;
/** Android 12 and later crop the splash image to a circle. */
const SPLASH_WIDTH_RATIO = 0.84;

export const IMAGES: Image[] = [
  createImage('icon.png', 1024, BACKGROUND + drawScaledDial(DIAL_COLORS, 0.76)),
  createImage('adaptive-icon-background.png', 1024, BACKGROUND),
  createImage(
    'adaptive-icon-foreground.png',
    1024,
    drawScaledDial(DIAL_COLORS, ADAPTIVE_WIDTH_RATIO),
  ),
  createImage(
    'adaptive-icon-monochrome.png',
    1024,
    drawScaledDial(MASK_COLORS, ADAPTIVE_WIDTH_RATIO),
  ),
  createImage('notification-icon.png', 96, drawScaledDial(MASK_COLORS, 0.92)),
  createImage('splash.png', 1024, drawScaledDial(DIAL_COLORS, SPLASH_WIDTH_RATIO)),
];
