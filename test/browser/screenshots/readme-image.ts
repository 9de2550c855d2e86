import path from 'node:path';
import sharp from 'sharp';
import { PROJECT_ROOT } from '../../../dev/paths';

export const README_SCREENSHOT_IDS = [
  'dark/Home.filled',
  'dark/Regularize.prefilled',
  'dark/Timesheet.filled',
  'dark/PayslipDetail.filled',
];

const OUTPUT_PATH = path.join(PROJECT_ROOT, 'docs/images/screens.png');
const WIDTH = 390;
const HEIGHT = 844;
const GAP = 20;
const BACKGROUND_COLOR = '#6B7076';
const CORNER_MASK = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="28"/></svg>`,
);

/** Writes the 390 × 844 screenshots at `filePaths` side by side. */
export async function writeReadmeImage(filePaths: string[]): Promise<void> {
  const layers = await Promise.all(
    filePaths.map(async (filePath, index) => ({
      input: await sharp(filePath)
        .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP + index * (WIDTH + GAP),
      top: GAP,
    })),
  );
  await sharp({
    create: {
      width: GAP + filePaths.length * (WIDTH + GAP),
      height: HEIGHT + 2 * GAP,
      channels: 3,
      background: BACKGROUND_COLOR,
    },
  })
    .composite(layers)
    .png({ palette: true })
    .toFile(OUTPUT_PATH);
}
