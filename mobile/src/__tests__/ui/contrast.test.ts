import { darkColors, lightColors, tones, type ColorName } from '../../theme/colors';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...Object.values(tones),
  { foreground: 'text', background: 'background' },
  { foreground: 'textSecondary', background: 'surface' },
  { foreground: 'primary', background: 'background' },
  { foreground: 'primary', background: 'raisedSurface' },
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onPrimary', background: 'danger' },
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)(
    'keeps $foreground readable on $background',
    ({ foreground, background }) => {
      const luminances = [foreground, background].map(
        (name) => computeLuminance(colors[name]) + 0.05,
      );

      expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThan(MIN_CONTRAST_RATIO);
    },
  );
});
