import type { Price } from '@castles/core/models/plan';
import type { Language } from '@castles/core/models/primitives';
import type { Offer } from '../types';

/** Building one costs far more than using it. */
const formats: Record<string, Intl.NumberFormat> = {};

/** A whole amount shows no decimals, as Czech prices are written. */
export function formatPrice({ amount, currency }: Price, language: Language): string {
  const isWhole = Number.isInteger(amount);
  const digits = isWhole ? { minimumFractionDigits: 0, maximumFractionDigits: 0 } : {};
  const key = [language, currency, isWhole].join();
  return (formats[key] ??= new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    ...digits,
  })).format(amount);
}

export const monthlyShareOf = ({ amount, currency }: Price): Price => ({ amount: amount / 12, currency });

/** Against twelve monthly payments, rounded down so that it never promises too much. 0 if there is none. */
export function yearlySavingPercent(offers: readonly Offer[]): number {
  const yearly = offers.find(({ planId }) => planId === 'yearly')?.price;
  const monthly = offers.find(({ planId }) => planId === 'monthly')?.price;
  if (!yearly || yearly.currency !== monthly?.currency) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly.amount) / (12 * monthly.amount)));
}
