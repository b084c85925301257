// Renders the app's icons from app/assets/logo.svg. Run it with `npx tsx scripts/renderIcons.ts`.
import { join } from 'node:path';
import sharp from 'sharp';

const ASSET_DIRECTORY = join(__dirname, '../app/assets');
const TRANSPARENT = '#00000000';

const ICONS = [
  { fileName: 'icon.png', size: 1024, logoSize: 600, background: '#000000' },
  // Android crops an adaptive icon to the central two thirds.
  { fileName: 'adaptive-icon.png', size: 1024, logoSize: 440, background: TRANSPARENT },
  { fileName: 'splash.png', size: 512, logoSize: 340, background: TRANSPARENT },
  { fileName: 'logo.png', size: 96, logoSize: 96, background: TRANSPARENT },
];

async function renderIcons(): Promise<void> {
  for (const { fileName, size, logoSize, background } of ICONS) {
    const logo = await sharp(join(ASSET_DIRECTORY, 'logo.svg'), { density: 600 }).resize(logoSize).toBuffer();
    await sharp({ create: { width: size, height: size, channels: 4, background } })
      .composite([{ input: logo }])
      .toFile(join(ASSET_DIRECTORY, fileName));
  }
}

void renderIcons();
