export const STAFF_COLOR_NAMES = ['blue', 'pink', 'green', 'brown', 'cyan', 'olive', 'plum', 'grey'] as const;
export type StaffColorName = (typeof STAFF_COLOR_NAMES)[number];

export interface StaffColor {
  accent: string;
  /** A background for the `text` and `textMuted` tokens. */
  tint: string;
}

export const STAFF_COLORS: Record<StaffColorName, Record<'light' | 'dark', StaffColor>> = {
  blue: { light: { accent: '#1F5FD1', tint: '#E3ECFC' }, dark: { accent: '#8AB8FF', tint: '#22355C' } },
  pink: { light: { accent: '#C2276E', tint: '#FCE6F0' }, dark: { accent: '#F79AC4', tint: '#47213A' } },
  green: { light: { accent: '#1B7F3B', tint: '#E1F4E4' }, dark: { accent: '#7FDB97', tint: '#173A28' } },
  brown: { light: { accent: '#9A5426', tint: '#F8EADF' }, dark: { accent: '#E5B08A', tint: '#402C20' } },
  cyan: { light: { accent: '#00798F', tint: '#DCF3F7' }, dark: { accent: '#6BD6E8', tint: '#123A46' } },
  olive: { light: { accent: '#6B7300', tint: '#F0F3D4' }, dark: { accent: '#CDD66B', tint: '#33381A' } },
  plum: { light: { accent: '#93329E', tint: '#F6E6F8' }, dark: { accent: '#E2A3EA', tint: '#3D2447' } },
  grey: { light: { accent: '#4D586E', tint: '#E7EAF0' }, dark: { accent: '#B6C0D4', tint: '#2E3546' } },
};
