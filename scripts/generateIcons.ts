import { chromium } from '@playwright/test';

import { getLane } from '@/theme/lane';
import { DARK_PALETTE } from '@/theme/palette';

import { getLaunchOptions } from './chromium';

const { accent, page: pageColor } = DARK_PALETTE;

/** `markShare` is the mark's width as a fraction of the image. Android crops adaptive icons. */
const ICONS = [
  { name: 'icon', size: 1024, markShare: 0.72, background: pageColor },
  { name: 'adaptive-icon', size: 1024, markShare: 0.5 },
  { name: 'splash', size: 512, markShare: 0.6 },
  { name: 'favicon', size: 64, markShare: 1 },
];

const renderMark = (width: number) => {
  const shape = { width, height: width * 0.66, strokeWidth: width * 0.14, cornerRatio: 0.5 };
  const { path, length } = getLane(shape);
  return `<svg width="${width}" height="${shape.height}" fill="none" stroke="${accent}" stroke-width="${shape.strokeWidth}">
    <path d="${path}" opacity="0.24" />
    <path d="${path}" stroke-linecap="round" stroke-dasharray="${length * 0.68} ${length}" />
  </svg>`;
};

const generateIcons = async () => {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, markShare, background = 'none' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const style = `margin:0;height:100vh;display:grid;place-items:center;background:${background}`;
    await page.setContent(`<body style="${style}">${renderMark(size * markShare)}</body>`);
    await page.screenshot({
      path: `assets/icons/${name}.png`,
      omitBackground: background === 'none',
    });
  }
  await browser.close();
};

void generateIcons();
