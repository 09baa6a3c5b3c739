export const navigationEn = {
  title: 'Tafaddal',
} as const;
