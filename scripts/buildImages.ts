// Renders the app icons and the splash image from assets/logo.svg.
import { readFileSync } from 'node:fs';

import appConfig from '../app.config';
import { launchChromium } from './launchChromium';

const IMAGE_SIZE = 1024;
const LOGO_SVG = readFileSync('assets/logo.svg', 'utf8');

interface ImageSpec {
  fileName: string;
  /** The logo's width as a fraction of the image's. */
  logoScale: number;
  backgroundColor?: string;
  isMonochrome?: boolean;
}

// Android masks an adaptive icon to a circle of 66/108 of its width, which the logo's tail must fit.
const ADAPTIVE_LOGO_SCALE = 0.46;

const IMAGE_SPECS: ImageSpec[] = [
  { fileName: 'icon.png', logoScale: 0.72, backgroundColor: appConfig.backgroundColor },
  { fileName: 'adaptive-icon.png', logoScale: ADAPTIVE_LOGO_SCALE },
  { fileName: 'adaptive-icon-monochrome.png', logoScale: ADAPTIVE_LOGO_SCALE, isMonochrome: true },
  { fileName: 'splash.png', logoScale: 1 },
];

// A themed icon uses only alpha. This matrix turns the logo's light rupee sign transparent.
const MONOCHROME_FILTER = `
  <svg width="0" height="0" style="position: absolute">
    <filter id="monochrome" color-interpolation-filters="sRGB">
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  -1.25 0 0 1.2 0" />
    </filter>
  </svg>`;

function createPageHtml({ logoScale, backgroundColor, isMonochrome }: ImageSpec): string {
  const filter = isMonochrome ? 'url(#monochrome)' : 'none';
  return `
    <body style="margin: 0; height: 100vh; display: grid; place-items: center;
                 background: ${backgroundColor ?? 'transparent'}">
      ${MONOCHROME_FILTER}
      <div style="display: grid; width: ${logoScale * 100}%; filter: ${filter}">${LOGO_SVG}</div>
    </body>`;
}

async function buildImages() {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const spec of IMAGE_SPECS) {
    await page.setContent(createPageHtml(spec));
    await page.screenshot({
      path: `assets/images/${spec.fileName}`,
      omitBackground: !spec.backgroundColor,
    });
  }
  await browser.close();
}

void buildImages();
