import { PALETTES } from './theme';

const linearRgb = hex =>
  [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(level => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));

/** `weights` holds three for each number of the result. */
const mixed = (weights, [a, b, c]) =>
  Array.from(
    { length: weights.length / 3 },
    (_, i) => weights[3 * i] * a + weights[3 * i + 1] * b + weights[3 * i + 2] * c,
  );

const luminance = hex => mixed([0.2126, 0.7152, 0.0722], linearRgb(hex))[0] + 0.05;

/** Machado, Oliveira and Fernandes's (2009) simulations, at full severity. */
const VISION = {
  usual: [1, 0, 0, 0, 1, 0, 0, 0, 1],
  protanopia: [0.152, 1.053, -0.205, 0.115, 0.786, 0.099, -0.004, -0.048, 1.052],
  deuteranopia: [0.367, 0.861, -0.228, 0.28, 0.673, 0.047, -0.012, 0.043, 0.969],
  tritanopia: [1.256, -0.077, -0.179, -0.078, 0.931, 0.148, 0.005, 0.691, 0.304],
};

/** In Oklab, where a distance of about 0.02 can just be seen. */
function seenAs(hex, vision) {
  const rgb = mixed(vision, linearRgb(hex)).map(level => Math.min(1, Math.max(0, level)));
  const cones = mixed([0.412, 0.536, 0.051, 0.212, 0.681, 0.107, 0.088, 0.282, 0.63], rgb).map(Math.cbrt);
  return mixed([0.21, 0.794, -0.004, 1.978, -2.429, 0.451, 0.026, 0.783, -0.809], cones);
}

test.each(Object.entries(VISION))('with %s vision, no two sources of the mix look alike', (_, vision) => {
  const alike = Object.values(PALETTES).flatMap(({ sources }) => {
    const seen = Object.entries(sources).map(([id, hex]) => [id, seenAs(hex, vision)]);
    return seen.flatMap(([id, colour], i) =>
      seen
        .slice(0, i)
        .filter(([, other]) => Math.hypot(...colour.map((part, axis) => part - other[axis])) < 0.07)
        .map(([otherId]) => [id, otherId]),
    );
  });
  expect(alike).toEqual([]);
});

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
