/** Draws the app's mark, a progress ring with a scale's zero tick, into the images in assets/. */
import { chromium } from '@playwright/test';
import { PALETTES, type Palette } from '../src/constants/colors';
import { getChromiumLaunchOptions } from './chromium';

const IMAGE_SIZE = 1024;

interface IconSpec {
  name: string;
  colors: Palette;
  /** The mark's share of the image width. Android masks everything outside the central 61%. */
  scale: number;
  isOpaque?: boolean;
}

const ICONS: IconSpec[] = [
  { name: 'icon', colors: PALETTES.light, scale: 0.66, isOpaque: true },
  { name: 'adaptive-icon', colors: PALETTES.light, scale: 0.46 },
  { name: 'adaptive-icon-monochrome', colors: PALETTES.dark, scale: 0.46 },
  { name: 'splash-light', colors: PALETTES.light, scale: 0.66 },
  { name: 'splash-dark', colors: PALETTES.dark, scale: 0.66 },
];

function drawIcon({ colors, scale, isOpaque }: IconSpec): string {
  const extent = 100 / scale;
  return `<body style="margin:0;background:${isOpaque ? colors.background : 'transparent'}">
    <svg viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}" style="display:block"
        fill="none" stroke="${colors.text}" stroke-linecap="round">
      <circle r="43.5" stroke-width="13" opacity="0.16" />
      <path d="M 0 -43.5 A 43.5 43.5 0 1 1 -43.5 0" stroke-width="13" />
      <path d="M 0 -25 V 0" stroke-width="7" />
      <circle r="8.5" fill="${colors.text}" stroke="none" />
      <g stroke-width="3.5" opacity="0.4">
        <path d="M 0 -27 V -21" transform="rotate(-40)" />
        <path d="M 0 -27 V -21" transform="rotate(40)" />
      </g>
    </svg>
  </body>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const icon of ICONS) {
    await page.setContent(drawIcon(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.isOpaque });
  }
  await browser.close();
}

void main();
