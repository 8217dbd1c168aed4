import { createContext, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';

export const PALETTES = {
  light: {
    paper: '#E9EEE6',
    panel: '#FAFCF7',
    pressed: '#DDE5DA',
    rule: '#C5CFC2',
    grid: '#E1E8DD',
    scrim: '#14233A99',
    thumb: '#D5DDD2',
    ink: '#14233A',
    muted: '#4F5D66',
    pen: '#1B4596',
    normal: '#17653F',
    alert: '#875000',
    abnormal: '#AE241C',
    normalWash: '#E0F0E3',
    alertWash: '#FAEFD4',
    abnormalWash: '#FBE9E5',
    normalSlab: '#9FCBB0',
    trace: { normal: '#2F8159', alert: '#C26E00', abnormal: '#C4281E' },
    sources: {
      wind: '#2B83C6',
      solar: '#E8B420',
      gas: '#D9692F',
      nuclear: '#55358F',
      biomass: '#1F5A28',
      hydro: '#6FD3D0',
      other: '#8C9092',
    },
    carbon: { veryLow: '#0F766E', low: '#4C9A2A', moderate: '#C99700', high: '#DB5F12', veryHigh: '#9E1B32' },
  },
  dark: {
    paper: '#0E1519',
    panel: '#161F25',
    pressed: '#26333B',
    rule: '#2E3C44',
    grid: '#222E35',
    scrim: '#000000B3',
    thumb: '#E6EDE6',
    ink: '#E6EDE6',
    muted: '#9DADB2',
    pen: '#8DB8FF',
    normal: '#6FD3A0',
    alert: '#F0B757',
    abnormal: '#FF8F85',
    normalWash: '#17322A',
    alertWash: '#3B2C12',
    abnormalWash: '#2C1E25',
    normalSlab: '#33664F',
    trace: { normal: '#55B386', alert: '#FFB84D', abnormal: '#FF7A6E' },
    sources: {
      wind: '#58A9E8',
      solar: '#F7D555',
      gas: '#EE8A55',
      nuclear: '#8060D0',
      biomass: '#2F7A3A',
      hydro: '#A5F0EA',
      other: '#8A9094',
    },
    carbon: { veryLow: '#45D0C0', low: '#8CCF63', moderate: '#EBCB4B', high: '#FA9650', veryHigh: '#FF6F85' },
  },
};

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const TOUCH_PX = 44;
export const HEADER_PX = 48;

const MONO = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: '"Roboto Mono", Menlo, monospace',
});

/** `maxScale` stops a style growing with the system's text size where it would no longer fit 320 px. */
export const TYPE = {
  hero: { fontSize: 48, lineHeight: 52, fontWeight: '300', maxScale: 1.2 },
  figure: { fontSize: 32, lineHeight: 38, fontWeight: '400', maxScale: 1.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', maxScale: 1.1 },
  row: { fontSize: 22, lineHeight: 26, fontWeight: '400', maxScale: 1.6 },
  stat: { fontSize: 20, lineHeight: 26, fontWeight: '500', maxScale: 1.6 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  cell: { fontSize: 16, lineHeight: 22, maxScale: 1.5 },
  total: { fontSize: 16, lineHeight: 22, fontWeight: '600', maxScale: 1.5 },
  readout: { fontSize: 16, lineHeight: 20, fontWeight: '600', maxScale: 1.1 },
  small: { fontSize: 14, lineHeight: 20 },
  chip: { fontSize: 14, lineHeight: 20, fontWeight: '600', maxScale: 1.6 },
  step: { fontSize: 14, lineHeight: 20, fontWeight: '600', maxScale: 1.3 },
  unit: { fontSize: 13, lineHeight: 16, maxScale: 1.7 },
  note: { fontSize: 12, lineHeight: 16, maxScale: 1.8 },
  aside: { fontSize: 12, lineHeight: 16, fontStyle: 'italic', maxScale: 1.8 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600', maxScale: 1.8 },
  label: { fontSize: 12, lineHeight: 16, fontFamily: MONO, fontWeight: '700', maxScale: 1.8 },
  status: { fontSize: 12, lineHeight: 16, maxScale: 1.3 },
  readoutTime: { fontSize: 12, lineHeight: 16, maxScale: 1.1 },
  axis: { fontSize: 11, lineHeight: 14, fontFamily: MONO, maxScale: 1.3 },
  fine: { fontSize: 11, lineHeight: 14, maxScale: 1.5 },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600', maxScale: 1.15 },
};

/** The system's settings, `{dark, textScale}`, from ThemeRoot. */
export const AppearanceContext = createContext(null);

export const useIsDark = () => useContext(AppearanceContext).dark;

export const useTextScale = () => useContext(AppearanceContext).textScale;

export const useColors = () => PALETTES[useIsDark() ? 'dark' : 'light'];

/** Returns a hook that gives the style sheet for the current palette. */
export function themedStyles(define) {
  const light = StyleSheet.create(define(PALETTES.light));
  const dark = StyleSheet.create(define(PALETTES.dark));
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
