// Renders the app icons and launch images from the SVG files in src/assets/brand.
import {chromium, type Page} from '@playwright/test';
import fs from 'node:fs';
import playwrightConfig from '../playwright.config';

const BRAND_DIRECTORY = 'src/assets/brand';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Candela/Images.xcassets';

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const SHORTCUTS = ['torch', 'sos', 'screen'];

/** The SVG is centred at `artworkDp` on a square canvas of `canvasDp`. */
interface Layout {
  canvasDp: number;
  artworkDp: number;
  css: string;
}

interface Image {
  svgName: string;
  layout: Layout;
  scale: number;
  outputFile: string;
}

const LEGACY_ICON: Layout = {canvasDp: 48, artworkDp: 44, css: ''};

/** A launcher shows the central 72 dp of an adaptive icon's layers. */
const ADAPTIVE_FOREGROUND: Layout = {
  canvasDp: 108,
  artworkDp: 68,
  css: '#background {display: none}',
};

const ADAPTIVE_MONOCHROME: Layout = {
  ...ADAPTIVE_FOREGROUND,
  css: '#background, #glow {display: none} svg {filter: brightness(0)}',
};

/** Android 12's splash screen takes a 288 dp image and shows its central 192 dp. */
const LAUNCH_MARK: Layout = {
  canvasDp: 288,
  artworkDp: 168,
  css: '#background, #glow {display: none}',
};

/** The App Store requires an opaque square; iOS rounds the corners. */
const IOS_ICON: Layout = {
  canvasDp: 1024,
  artworkDp: 1024,
  css: '#background {rx: 0}',
};

function listAndroidImages(): Image[] {
  const icons = [
    {svgName: 'logo', resourceName: 'ic_launcher'},
    ...SHORTCUTS.map(shortcut => ({
      svgName: `shortcut-${shortcut}`,
      resourceName: `ic_shortcut_${shortcut}`,
    })),
  ];
  const legacyIcons = icons.flatMap(({svgName, resourceName}) =>
    Object.entries(ANDROID_SCALES).map(([density, scale]) => ({
      svgName,
      layout: LEGACY_ICON,
      scale,
      outputFile: `${ANDROID_DIRECTORY}/mipmap-${density}/${resourceName}.png`,
    })),
  );
  return [
    ...legacyIcons,
    ...icons.map(({svgName, resourceName}) =>
      createDrawable(
        svgName,
        ADAPTIVE_FOREGROUND,
        `${resourceName}_foreground`,
      ),
    ),
    createDrawable('logo', ADAPTIVE_MONOCHROME, 'ic_launcher_monochrome'),
    createDrawable('logo', LAUNCH_MARK, 'launch_mark'),
  ];
}

/** Android scales a drawable down from the highest density. */
function createDrawable(
  svgName: string,
  layout: Layout,
  resourceName: string,
): Image {
  return {
    svgName,
    layout,
    scale: ANDROID_SCALES.xxxhdpi,
    outputFile: `${ANDROID_DIRECTORY}/drawable-xxxhdpi/${resourceName}.png`,
  };
}

function listIosImages(): Image[] {
  return [
    {
      svgName: 'logo',
      layout: IOS_ICON,
      scale: 1,
      outputFile: `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    },
    ...[2, 3].map(scale => ({
      svgName: 'logo',
      layout: LAUNCH_MARK,
      scale,
      outputFile: `${IOS_DIRECTORY}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    })),
  ];
}

async function renderImage(
  page: Page,
  {svgName, layout, scale, outputFile}: Image,
) {
  const canvasPx = layout.canvasDp * scale;
  await page.setViewportSize({width: canvasPx, height: canvasPx});
  await page.setContent(`
    <style>
      body {display: grid; place-items: center; height: 100vh; margin: 0}
      svg {width: ${layout.artworkDp * scale}px}
      ${layout.css}
    </style>
    ${fs.readFileSync(`${BRAND_DIRECTORY}/${svgName}.svg`, 'utf8')}
  `);
  await page.screenshot({path: outputFile, omitBackground: true});
  console.log(`Wrote ${outputFile}`);
}

async function generateIcons() {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    const page = await browser.newPage();
    for (const image of [...listAndroidImages(), ...listIosImages()]) {
      await renderImage(page, image);
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
