import { isNegativeDecimal } from '@shiftlark/domain/decimal';
import type { Business } from '@shiftlark/domain/schemas/business';
import Big from 'big.js';

export type MoneyFormatter = (amount: string) => string;

function formatSign(decimal: string): string {
  return isNegativeDecimal(decimal) ? '−' : '';
}

/** Groups the digits as text, because Hermes's `Intl.NumberFormat` converts its input to a float. */
function formatMagnitude(decimal: string, minFractionDigits = 0): string {
  const [integer = '', fraction = ''] = Big(decimal).abs().toFixed().split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, ',');
  const paddedFraction = fraction.padEnd(minFractionDigits, '0');
  return paddedFraction ? `${groupedInteger}.${paddedFraction}` : groupedInteger;
}

/** Formats as "7.6" or "−1,250", without rounding. */
export function formatDecimal(decimal: string): string {
  return formatSign(decimal) + formatMagnitude(decimal);
}

/** Formats as "1 hour" or "−4.5 hours". */
export function formatHours(hours: string): string {
  return `${formatDecimal(hours)} ${formatMagnitude(hours) === '1' ? 'hour' : 'hours'}`;
}

/** The formatter writes "$1,680.00", "−$120.00" or "$39.3036": it pads and never rounds. */
export function createMoneyFormatter({
  currency,
  countryCode,
}: Pick<Business, 'currency' | 'countryCode'>): MoneyFormatter {
  const numberFormat = new Intl.NumberFormat(`en-${countryCode}`, { style: 'currency', currency });
  const { minimumFractionDigits } = numberFormat.resolvedOptions();
  const symbol = numberFormat.format(0).replace(/[\d.,\s]/g, '');
  const prefix = /[a-z]$/i.test(symbol) ? `${symbol}\u00A0` : symbol;
  return (amount) => formatSign(amount) + prefix + formatMagnitude(amount, minimumFractionDigits);
}
