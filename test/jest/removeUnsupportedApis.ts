// Hermes lacks these and the app has no polyfill for them, so using one must fail in Jest too.
const UNSUPPORTED_APIS: [object, string[]][] = [
  [Intl, ['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter']],
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
];

for (const [owner, names] of UNSUPPORTED_APIS) {
  for (const name of names) {
    Reflect.deleteProperty(owner, name);
  }
}
