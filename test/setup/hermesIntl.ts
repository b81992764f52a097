// Node has parts of Intl that Hermes on iOS lacks. Without them, a test fails where the phone would.
for (const constructorName of [
  'PluralRules',
  'RelativeTimeFormat',
  'Locale',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, constructorName);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRange');

Intl.NumberFormat = class extends Intl.NumberFormat {
  constructor(locales, options) {
    if (options?.notation || options?.signDisplay) {
      throw new Error(`Hermes on iOS does not support the NumberFormat options ${JSON.stringify(options)}`);
    }
    super(locales, options);
  }
};
