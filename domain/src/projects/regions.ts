export interface Region {
  timezone: string;
  /** ISO 3166-1 code; the default country for phone numbers typed in local format. */
  country: string;
  currency: string;
}

export const REGIONS: Region[] = [
  { timezone: 'Asia/Riyadh', country: 'SA', currency: 'SAR' },
  { timezone: 'Asia/Dubai', country: 'AE', currency: 'AED' },
  { timezone: 'Asia/Kuwait', country: 'KW', currency: 'KWD' },
  { timezone: 'Asia/Qatar', country: 'QA', currency: 'QAR' },
  { timezone: 'Asia/Bahrain', country: 'BH', currency: 'BHD' },
  { timezone: 'Asia/Muscat', country: 'OM', currency: 'OMR' },
  { timezone: 'Asia/Aden', country: 'YE', currency: 'YER' },
  { timezone: 'Asia/Amman', country: 'JO', currency: 'JOD' },
  { timezone: 'Asia/Hebron', country: 'PS', currency: 'ILS' },
  { timezone: 'Asia/Gaza', country: 'PS', currency: 'ILS' },
  { timezone: 'Asia/Beirut', country: 'LB', currency: 'LBP' },
  { timezone: 'Asia/Damascus', country: 'SY', currency: 'SYP' },
  { timezone: 'Asia/Baghdad', country: 'IQ', currency: 'IQD' },
  { timezone: 'Africa/Cairo', country: 'EG', currency: 'EGP' },
  { timezone: 'Africa/Khartoum', country: 'SD', currency: 'SDG' },
  { timezone: 'Africa/Tripoli', country: 'LY', currency: 'LYD' },
  { timezone: 'Africa/Tunis', country: 'TN', currency: 'TND' },
  { timezone: 'Africa/Algiers', country: 'DZ', currency: 'DZD' },
  { timezone: 'Africa/Casablanca', country: 'MA', currency: 'MAD' },
  { timezone: 'Africa/Nouakchott', country: 'MR', currency: 'MRU' },
  { timezone: 'Europe/Istanbul', country: 'TR', currency: 'TRY' },
  { timezone: 'Europe/London', country: 'GB', currency: 'GBP' },
  { timezone: 'Europe/Paris', country: 'FR', currency: 'EUR' },
  { timezone: 'Europe/Berlin', country: 'DE', currency: 'EUR' },
  { timezone: 'America/New_York', country: 'US', currency: 'USD' },
];

export function findRegion(timezone: string): Region | undefined {
  return REGIONS.find((region) => region.timezone === timezone);
}
