// Renders assets/icon.svg to the bitmap icons of both native projects.
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const { MOBILE_DIRECTORY } = require('./paths');

const ICON_PATH = path.join(MOBILE_DIRECTORY, 'assets/icon.svg');
const ASSET_CATALOG_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios/Rispondo/Images.xcassets');
const RESOURCE_DIRECTORY = path.join(MOBILE_DIRECTORY, 'android/app/src/main/res');

const LAUNCH_ICON_SIZE_PT = 96;
const LAUNCHER_ICON_SIZE_DP = 48;
const SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

function listAssetImages(assetName) {
  const directory = path.join(ASSET_CATALOG_DIRECTORY, assetName);
  return require(path.join(directory, 'Contents.json')).images.map((image) => ({
    outputPath: path.join(directory, image.filename),
    sizePt: parseFloat(image.size),
    scale: parseFloat(image.scale),
  }));
}

function renderRoundedIcon(sizePx, cornerRadiusPercent) {
  const mask = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
    <rect width="100%" height="100%" rx="${cornerRadiusPercent}%" />
  </svg>`;
  return sharp(ICON_PATH)
    .resize(sizePx)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }]);
}

async function generateIcons() {
  for (const { outputPath, sizePt, scale } of listAssetImages('AppIcon.appiconset')) {
    // App Store Connect refuses an icon with an alpha channel.
    await sharp(ICON_PATH)
      .resize(sizePt * scale)
      .removeAlpha()
      .toFile(outputPath);
  }
  for (const { outputPath, scale } of listAssetImages('LaunchIcon.imageset')) {
    await renderRoundedIcon(LAUNCH_ICON_SIZE_PT * scale, 28).toFile(outputPath);
  }
  // Only Android 7 uses these. Later versions draw the adaptive icon from vector drawables.
  for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
    const directory = path.join(RESOURCE_DIRECTORY, `mipmap-${density}`);
    fs.mkdirSync(directory, { recursive: true });
    const icon = renderRoundedIcon(LAUNCHER_ICON_SIZE_DP * scale, 50);
    await icon.toFile(path.join(directory, 'ic_launcher.png'));
  }
}

generateIcons();
