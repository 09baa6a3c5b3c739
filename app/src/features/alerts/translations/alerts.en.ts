export const alertsEn = {
  namedCustomer: 'The conversation with {{name}} has waited more than {{threshold}}.',
  oneCustomer: 'A customer has waited more than {{threshold}}.',
  severalCustomers: 'Several customers have waited more than {{threshold}}.',
  open: 'View',
} as const;
