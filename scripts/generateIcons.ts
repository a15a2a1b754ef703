import { chromium } from '@playwright/test';

import { LOGO_MIST, LOGO_RING, LOGO_SIZE, LOGO_SUN } from '@/components/ui/logoGeometry';
import { PALETTES } from '@/theme';

import { findChromium } from './findChromium';

const IMAGE_SIZE = 1024;
const { accent, background, textMuted } = PALETTES.dark;

/** `scale` is the logo's share of the image; Android crops an adaptive icon to its middle 61%. */
const IMAGES = [
  { path: 'assets/icons/icon.png', scale: 0.8, sunColor: accent, ringColor: textMuted, background },
  { path: 'assets/icons/adaptive-foreground.png', scale: 0.56, sunColor: accent, ringColor: textMuted },
  { path: 'assets/icons/adaptive-monochrome.png', scale: 0.56, sunColor: 'white', ringColor: 'white' },
  { path: 'assets/splash/splash.png', scale: 0.92, sunColor: accent, ringColor: textMuted },
];

function createPage({ scale, sunColor, ringColor, background: pageColor }: (typeof IMAGES)[number]) {
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${pageColor ?? 'transparent'}">
    <svg width="${IMAGE_SIZE * scale}" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}" stroke-linecap="round">
      <mask id="mist">
        <rect width="100%" height="100%" fill="white"/>
        <path d="${LOGO_MIST.path}" stroke="black" stroke-width="${LOGO_MIST.strokeWidth}"/>
      </mask>
      <circle cx="${LOGO_SUN.cx}" cy="${LOGO_SUN.cy}" r="${LOGO_SUN.r}" fill="${sunColor}" mask="url(#mist)"/>
      <path d="${LOGO_RING.path}" stroke="${ringColor}" stroke-width="${LOGO_RING.strokeWidth * 1.5}"/>
    </svg>
  </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(createPage(image));
    await page.screenshot({ path: image.path, omitBackground: image.background === undefined });
  }
  await browser.close();
}

void generateIcons();
