import path from 'node:path';

import { launchChromium } from '../../test/e2e/launchChromium';
import { IMAGES } from './images';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');

async function writeImages(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePx, svg } of IMAGES) {
      const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(`Wrote ${outputPath}`);
    }
  } finally {
    await browser.close();
  }
}

void writeImages();
