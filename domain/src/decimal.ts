import Big from 'big.js';

/** Compares by value, so "76" equals "76.00". */
export function isSameDecimal(left: string, right: string): boolean {
  return Big(left).eq(right);
}

export function isNegativeDecimal(decimal: string): boolean {
  return Big(decimal).lt(0);
}

export function negateDecimal(decimal: string): string {
  return Big(decimal).neg().toFixed();
}

export function sumDecimals(decimals: string[]): string {
  return decimals.reduce((sum, decimal) => sum.plus(decimal), Big(0)).toFixed();
}
