import { removeInvisibleCharacters } from '@tafaddal/domain';
import { describe, expect, it } from 'vitest';
import { resources } from '@/resources';
import { getFormatters } from './formatters';
import { initializeI18n } from './i18n';

initializeI18n(resources);

const arabic = getFormatters('ar');
const english = getFormatters('en');
const toVisibleText = (text) => removeInvisibleCharacters(text).replace(/\s/g, ' ');

describe('formatTimestamp', () => {
  // 00:30 on Thursday 12 March in Riyadh.
  const now = new Date('2026-03-11T21:30:00Z');

  it.each([
    ['2026-03-11T21:05:00Z', '12:05 ص', '12:05 AM'],
    ['2026-03-11T20:55:00Z', 'أمس', 'Yesterday'],
    ['2026-03-06T09:00:00Z', 'الجمعة', 'Friday'],
    ['2026-03-05T09:00:00Z', '5 مارس', 'Mar 5'],
    ['2025-12-03T09:00:00Z', '3 ديسمبر 2025', 'Dec 3, 2025'],
  ])('formats %s by the calendar day of the timezone', (instant, expectedArabic, expectedEnglish) => {
    expect(toVisibleText(arabic.formatTimestamp(new Date(instant), 'Asia/Riyadh', now))).toBe(expectedArabic);
    expect(toVisibleText(english.formatTimestamp(new Date(instant), 'Asia/Riyadh', now))).toBe(expectedEnglish);
  });
});

describe('formatDuration', () => {
  it.each([
    [-1, '0 ثانية', '0 sec'],
    [0.5, '30 ثانية', '30 sec'],
    [1, 'دقيقة', '1 min'],
    [2, 'دقيقتان', '2 min'],
    [10, '10 دقائق', '10 min'],
    [12.9, '12 دقيقة', '12 min'],
    [125, 'ساعتان و5 دقائق', '2 hr 5 min'],
    [1445, 'يوم', '1 day'],
  ])('formats %d minutes', (minutes, expectedArabic, expectedEnglish) => {
    expect(arabic.formatDuration(minutes * 60_000)).toBe(expectedArabic);
    expect(english.formatDuration(minutes * 60_000)).toBe(expectedEnglish);
  });
});

describe('formatMoney', () => {
  it.each([
    [130, 'SAR', '130.00 ر.س', 'SAR 130.00'],
    [0.125, 'SAR', '0.125 ر.س', 'SAR 0.125'],
    [8, 'JOD', '8.000 د.أ', 'JOD 8.000'],
    [1250.5, 'JOD', '1,250.500 د.أ', 'JOD 1,250.500'],
    [1.005, 'KWD', '1.005 د.ك', 'KWD 1.005'],
  ])('formats %d %s with Latin digits', (amount, currency, expectedArabic, expectedEnglish) => {
    expect(toVisibleText(arabic.formatMoney(amount, currency))).toBe(expectedArabic);
    expect(toVisibleText(english.formatMoney(amount, currency))).toBe(expectedEnglish);
  });
});

it('shows a Moroccan time in UTC from September 2026, whatever the device’s zone data', () => {
  const formatTime = (text) => toVisibleText(english.formatTime(new Date(text), 'Africa/Casablanca'));
  expect(['2026-09-19T09:00Z', '2027-01-10T10:00Z'].map(formatTime)).toEqual(['10:00 AM', '10:00 AM']);
});

it('shows Latin digits where Intl returns Arabic-Indic ones', () => {
  expect(arabic.formatNumber(1234.5, { numberingSystem: 'arab' })).toBe('1,234.5');
});
