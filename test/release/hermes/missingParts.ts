// What the phones' Hermes has and this older build lacks. Its own ICU does the work, in the
// Czech locale and Prague's zone that the test gives it.
globalThis.Intl = {
  Collator: class {
    compare = (a, b) => a.localeCompare(b);
  },
  DateTimeFormat: class {
    format = (instant) => String(instant.getHours());
  },
};

for (const { prototype } of [Array, String]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}
