import {darkTheme, lightTheme} from '../theme';

const MINIMUM_CONTRAST_RATIO = 4.5;

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs({colors, tones}) {
  const textPairs = ['text', 'secondaryText', 'primary', 'error'].flatMap((foreground) =>
    ['background', 'surface', 'fill'].map((background) => [
      `${foreground} on ${background}`,
      colors[foreground],
      colors[background],
    ]),
  );
  const tonePairs = Object.entries(tones).map(([name, tone]) => [`the ${name} tone`, tone.foreground, tone.background]);
  return [...textPairs, ...tonePairs, ['onPrimary on primary', colors.onPrimary, colors.primary]];
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (themeName, theme) => {
  test.each(listColorPairs(theme))('%s has a contrast of at least 4.5', (pairName, foreground, background) => {
    expect(computeContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST_RATIO);
  });
});
