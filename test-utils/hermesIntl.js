// Hermes lacks these, so code that leans on them must fail in Jest and in the browser tests too.
for (const name of [
  'DisplayNames',
  'supportedValuesOf',
  'RelativeTimeFormat',
  'PluralRules',
  'Segmenter',
  'ListFormat',
]) {
  delete Intl[name];
}
