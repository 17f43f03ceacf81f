// Writes the app icon, the adaptive icon and the splash image to assets/. Usage: node dev/generateIcons.mjs
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const SIZE_PX = 1024;

const DROP_PATH =
  'M494 196 Q512 172 530 196 C616 310 752 462 752 610 A240 240 0 0 1 272 610 C272 462 408 310 494 196 Z';
// Two of these cut the drop into furrows that also read as the pages of an open book.
const FURROW_PATH = 'M250 16 C340 -34 440 -22 512 44 C584 -22 684 -34 774 16';

const BACKGROUND = `
  <linearGradient id="green" x2="0" y2="1"><stop stop-color="#388E3C"/><stop offset="1" stop-color="#256D2A"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#green)"/>`;

function buildSvg({ scale, background = '' }) {
  return `
    <svg width="${SIZE_PX}" height="${SIZE_PX}" style="position: fixed; inset: 0">
      ${background}
      <mask id="furrows">
        <rect width="100%" height="100%" fill="white"/>
        <g fill="none" stroke="black" stroke-width="30">
          <path d="${FURROW_PATH}" transform="translate(0 590)"/>
          <path d="${FURROW_PATH}" transform="translate(0 690)"/>
        </g>
      </mask>
      <g transform="scale(${scale})" transform-origin="center">
        <path d="${DROP_PATH}" fill="white" mask="url(#furrows)"/>
      </g>
    </svg>`;
}

const IMAGES = {
  'icon.png': { scale: 1, background: BACKGROUND },
  // Android launchers may crop everything outside the central 61% of an adaptive icon.
  'adaptive-icon.png': { scale: 0.66 },
  'splash-icon.png': { scale: 1 },
};

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
for (const [fileName, options] of Object.entries(IMAGES)) {
  await page.setContent(buildSvg(options));
  const path = fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url));
  await page.screenshot({ path, omitBackground: !options.background });
}
await browser.close();
