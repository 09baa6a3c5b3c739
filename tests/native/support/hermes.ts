// Removes the APIs that Node has and Hermes lacks, so that code which relies on one fails here as on a phone.
const MISSING_APIS: [object, string[]][] = [
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Array.prototype, ['toSorted']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
  [globalThis, ['crypto']],
];

for (const [owner, names] of MISSING_APIS) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
