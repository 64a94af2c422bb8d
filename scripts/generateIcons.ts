/** Renders assets/logo.svg into the icons and the splash image that app.config.ts names. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';
import { colors } from '../src/theme';

interface IconSpecification {
  outputPath: string;
  sizePx: number;
  logoScale: number;
  background?: string;
  isMonochrome?: boolean;
}

// Android masks an adaptive icon down to its central 61%.
const ICONS: IconSpecification[] = [
  { outputPath: 'icons/icon.png', sizePx: 1024, logoScale: 0.76, background: colors.background },
  { outputPath: 'icons/adaptive.png', sizePx: 1024, logoScale: 0.54 },
  { outputPath: 'icons/monochrome.png', sizePx: 1024, logoScale: 0.54, isMonochrome: true },
  { outputPath: 'icons/notification.png', sizePx: 96, logoScale: 1, isMonochrome: true },
  { outputPath: 'splash/splash.png', sizePx: 1024, logoScale: 0.8 },
];

function buildIconPage({ logoScale, background, isMonochrome }: IconSpecification): string {
  return `<style>
    body { margin: 0; background: ${background ?? 'transparent'} }
    svg { display: block; scale: ${logoScale} }
    svg { filter: ${isMonochrome ? 'brightness(0) invert(1)' : 'none'} }
  </style>${readFileSync('assets/logo.svg', 'utf8')}`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
    await page.setContent(buildIconPage(icon));
    await page.screenshot({ path: `assets/${icon.outputPath}`, omitBackground: !icon.background });
  }
  await browser.close();
}

void generateIcons();
