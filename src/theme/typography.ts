import type { TextStyle } from 'react-native';

export const textPresets = {
  rootTitle: { fontSize: 28, fontWeight: '700', letterSpacing: -0.4 },
  section: { fontSize: 20, fontWeight: '800', letterSpacing: -0.2 },
  hero: { fontSize: 48, fontWeight: '800', letterSpacing: -1.5 },
  ring: { fontSize: 34, fontWeight: '800', letterSpacing: -1.2 },
  stat: { fontSize: 26, fontWeight: '800', letterSpacing: -0.8 },
  metric: { fontSize: 21, fontWeight: '800', letterSpacing: -0.5 },
  value: { fontSize: 17, fontWeight: '800', letterSpacing: -0.3 },
  row: { fontSize: 17, fontWeight: '600', letterSpacing: -0.3 },
  button: { fontSize: 16, fontWeight: '700' },
  cardTitle: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13 },
  label: { fontSize: 13, fontWeight: '700' },
  overline: { fontSize: 11, fontWeight: '600', letterSpacing: 0.5, textTransform: 'uppercase' },
  axis: { fontSize: 11 },
} as const satisfies Record<string, TextStyle>;

export type TextPreset = keyof typeof textPresets;

/** The presets that set figures, which must keep their width as they change. */
export const NUMERAL_PRESETS: readonly TextPreset[] = ['hero', 'ring', 'stat', 'metric', 'value', 'axis'];

/** Dynamic Type doubles prose. Figures and axis labels sit in fixed geometry, so they grow less. */
export const MAX_FONT_SCALES = { prose: 2, numeral: 1.3 } as const;
