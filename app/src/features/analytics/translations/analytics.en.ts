export const analyticsEn = {
  title: 'Analytics',
} as const;
