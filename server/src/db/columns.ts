import { customType, text, timestamp } from 'drizzle-orm/pg-core';

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (stored) => Buffer.from(stored.buffer, stored.byteOffset, stored.byteLength),
});

export const creditColumns = () => ({
  author: text().notNull(),
  source: text().notNull(),
  licence: text().notNull(),
  sourceUrl: text(),
  licenceUrl: text(),
});
