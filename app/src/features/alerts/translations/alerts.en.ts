export const alertsEn = {
  title: 'Alerts',
} as const;
