import { normalizeDigits } from './normalize-digits';

/** A separator before exactly three digits groups thousands: no field of the app takes three decimals. */
const GROUPED_INTEGER = /^[+-]?[1-9]\d{0,2}([.,'’]\d{3})+$/;
const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;

/** Reads a number as people type it: "42,5", "6 000", "6,000" or "2000 ms". Returns NaN for anything else. */
export function parseNumber(text: string, unit = ''): number {
  const compact = normalizeDigits(text).toLowerCase();
  const digits = unit && compact.endsWith(unit.toLowerCase()) ? compact.slice(0, -unit.length) : compact;
  if (GROUPED_INTEGER.test(digits)) return Number(digits.replace(/[.,'’]/g, ''));
  return DECIMAL.test(digits) ? Number(digits.replace(',', '.')) : Number.NaN;
}
