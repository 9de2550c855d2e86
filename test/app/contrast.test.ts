import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { COLORS_BY_SCHEME, toTint } from '../../src/themes/colors';

extend([a11yPlugin]);

/** WCAG's level AA for text of normal size. */
const MIN_CONTRAST = 4.5;
const TONES = ['good', 'waiting', 'bad', 'neutral', 'muted'] as const;
const SURFACES = [
  'page',
  'card',
  'dayCard',
  'tile',
  'input',
  'dialog',
  'tabBar',
] as const;

/** Returns the opaque colour of the translucent `tint` over `surface`. */
function blendColors(tint: string, surface: string): string {
  const top = colord(tint).toRgb();
  const bottom = colord(surface).toRgb();
  const blendChannel = (channel: 'r' | 'g' | 'b') =>
    top[channel] * top.a + bottom[channel] * (1 - top.a);
  return colord({
    r: blendChannel('r'),
    g: blendChannel('g'),
    b: blendChannel('b'),
  }).toHex();
}

function listLowContrastBackgrounds(textColor: string, backgrounds: string[]) {
  return backgrounds.filter(
    background => colord(textColor).contrast(background) < MIN_CONTRAST,
  );
}

describe.each(Object.entries(COLORS_BY_SCHEME))('%s theme', (_name, colors) => {
  const surfaces = SURFACES.map(surface => colors[surface]);

  test.each(['text', ...TONES] as const)(
    '%s reaches 4.5:1 on every surface',
    color => {
      expect(listLowContrastBackgrounds(colors[color], surfaces)).toEqual([]);
    },
  );

  test.each(TONES)('%s reaches 4.5:1 on its own tint', tone => {
    const tints = surfaces.map(surface =>
      blendColors(toTint(colors[tone]), surface),
    );

    expect(listLowContrastBackgrounds(colors[tone], tints)).toEqual([]);
  });

  test('onAccent reaches 4.5:1 on every fill', () => {
    const fills = [
      colors.accent,
      colors.punchOut,
      ...Object.values(colors.pastels),
    ];

    expect(listLowContrastBackgrounds(colors.onAccent, fills)).toEqual([]);
  });
});
