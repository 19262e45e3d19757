import path from 'node:path';

import { chromium } from '@playwright/test';

import { HERO_GRADIENT } from '@/constants/colors';

import { getLaunchOptions } from './chromium';

/** An open book, with tally marks on the left page and a check mark on the right one. */
function renderIconSvg(cornerRadius: number): string {
  const [, middleColor, endColor] = HERO_GRADIENT;
  return `<svg viewBox="0 0 1024 1024" style="display:block">
    <linearGradient id="background" x2="1" y2="1"><stop stop-color="${middleColor}"/><stop offset="1" stop-color="#7558E0"/></linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#background)"/>
    <path d="M496 328C420 268 300 252 190 268Q160 273 160 304V704Q160 738 194 734C304 722 420 738 496 790Z" fill="#FFFFFF"/>
    <path d="M528 328C604 268 724 252 834 268Q864 273 864 304V704Q864 738 830 734C720 722 604 738 528 790Z" fill="#E4DDFF"/>
    <g fill="none" stroke="${endColor}" stroke-linecap="round" stroke-linejoin="round">
      <path d="M247 404V608M301 404V608M355 404V608M409 404V608" stroke-width="26"/>
      <path d="M214 574L442 440" stroke-width="26" stroke="#F2557A"/>
      <path d="M606 520L672 588L790 432" stroke-width="46"/>
    </g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const images = [
    { fileName: 'icon.png', size: 1024, cornerRadius: 0 },
    { fileName: 'splash.png', size: 360, cornerRadius: 230 },
  ];
  for (const { fileName, size, cornerRadius } of images) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0">${renderIconSvg(cornerRadius)}</body>`);
    await page.screenshot({
      path: path.join(__dirname, '../../assets', fileName),
      omitBackground: cornerRadius > 0,
    });
  }
  await browser.close();
}

void renderIcons();
