import { PALETTES } from './theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(level => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each(Object.entries(PALETTES))('every %s ink has a contrast of 4.5 on every ground', (_, colors) => {
  const pairs = ['ink', 'muted', 'pen', 'normal', 'alert', 'abnormal'].flatMap(ink =>
    ['paper', 'panel', 'pressed', 'normalWash', 'alertWash', 'abnormalWash'].map(ground => [ink, ground]),
  );
  const faint = pairs.filter(pair => {
    const [ink, ground] = pair.map(name => luminance(colors[name]));
    return Math.max(ink / ground, ground / ink) < 4.5;
  });
  expect(faint).toEqual([]);
});
