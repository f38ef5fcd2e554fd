import { COLORS, TONES } from './tokens';

const SURFACES = ['background', 'surface', 'surface-raised'];
const tones = Object.values(TONES);

const TEXT_PAIRS = [
  ['on-primary', 'primary'],
  ['on-inverse', 'inverse'],
  ['surface', 'danger'],
  ['text', 'surface-selected'],
  ...tones.flatMap(({ text, fill }) => [fill, ...SURFACES].map((ground) => [text, ground])),
  ...[...SURFACES, ...tones.map(({ fill }) => fill)].flatMap((ground) => [
    ['text', ground],
    ['text-muted', ground],
  ]),
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s colours', (_scheme, colors) => {
  test('every text colour has a contrast of 4.5 on its backgrounds', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, ground]) => calculateContrast(colors[text], colors[ground]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  test.each(SURFACES)('input borders have a contrast of 3 on %s', (surface) => {
    expect(calculateContrast(colors['border-strong'], colors[surface])).toBeGreaterThanOrEqual(3);
  });
});
