import { expect, it } from 'vitest';
import { applyProjectWording } from './project-wording';

it.each([
  ['Customers see a customer’s name', 'Patients see a patient’s name'],
  ['The customer {{customer}}, {{customerName}}', 'The patient {{customer}}, {{customerName}}'],
  ['للعميل، عميلاً، عميلان، العملاء.', 'للمريض، مريضاً، مريضان، المرضى.'],
  ['عملاؤك وعملائها', 'مرضاك ومرضاها'],
  ['العملات والعملية', 'العملات والعملية'],
])('converts %j to %j for a clinic only', (text, expected) => {
  const texts = { customer: { title: text } };
  expect(applyProjectWording(texts, 'clinic')).toEqual({ customer: { title: expected } });
  expect(applyProjectWording(texts, 'shop')).toEqual({ customer: { title: text } });
});
