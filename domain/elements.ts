import Big from 'big.js';

export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;
export const SQUARE_CM_PER_UNIT = { sq_ft: '929.0304', sq_m: '10000' };

export const USUAL_ELEMENT_TYPES = [
  'Glow sign board',
  'Non-lit board',
  'ACP fascia',
  'Flange',
  'Vinyl',
  'One-way vision',
  'Standee',
];

/** The inches are null for a size that was typed in centimetres. */
export type ElementSize = {
  widthCm: number;
  heightCm: number;
  widthInches: number | null;
  heightInches: number | null;
};

export type TypedSize = { widthCm: number; heightCm: number } | { widthInches: number; heightInches: number };

export type MeasuredElement = ElementSize & { qty: number };

function toRoundedCm(inches: number): number {
  return Big(inches).times(CM_PER_INCH).round().toNumber();
}

/** Rounds to a quarter of an inch, which is precise enough to convert back to the same whole centimetres. */
export function toInches(centimetres: number): number {
  return Math.round((centimetres / CM_PER_INCH) * 4) / 4;
}

export function toElementSize(size: TypedSize): ElementSize {
  if ('widthCm' in size) {
    return { widthCm: size.widthCm, heightCm: size.heightCm, widthInches: null, heightInches: null };
  }
  const { widthInches, heightInches } = size;
  return { widthCm: toRoundedCm(widthInches), heightCm: toRoundedCm(heightInches), widthInches, heightInches };
}

function getExactCm(roundedCm: number, inches: number | null): Big {
  return inches === null ? Big(roundedCm) : Big(inches).times(CM_PER_INCH);
}

/** Returns the unrounded area of all `qty` pieces, from the size as it was typed. */
export function getElementArea(element: MeasuredElement, unit: keyof typeof SQUARE_CM_PER_UNIT = 'sq_ft'): Big {
  return getExactCm(element.widthCm, element.widthInches)
    .times(getExactCm(element.heightCm, element.heightInches))
    .times(element.qty)
    .div(SQUARE_CM_PER_UNIT[unit]);
}

export function getTotalAreaSqFt(elements: readonly MeasuredElement[]): Big {
  return elements.reduce((total, element) => total.plus(getElementArea(element)), Big(0));
}

/** For example "30 sq ft" or "35.85 sq ft". */
export function formatArea(areaSqFt: Big): string {
  return `${areaSqFt.round(2).toNumber().toLocaleString('en-GB')} sq ft`;
}

export function splitFeetAndInches(totalInches: number): { feet: number; inches: number } {
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: Big(totalInches).mod(INCHES_PER_FOOT).toNumber() };
}

function formatImperialLength(centimetres: number, typedInches: number | null): string {
  const { feet, inches } = splitFeetAndInches(typedInches ?? Math.round(centimetres / CM_PER_INCH));
  return `${feet}′ ${inches}″`;
}

function formatImperialSize(size: ElementSize): string {
  const width = formatImperialLength(size.widthCm, size.widthInches);
  return `${width} × ${formatImperialLength(size.heightCm, size.heightInches)}`;
}

function formatMetricSize(size: ElementSize): string {
  return `${size.widthCm} × ${size.heightCm} cm`;
}

/** Formats `size` in the unit that it was typed in: "366 × 91 cm" or "12′ 0″ × 3′ 0″". */
export function formatElementSize(size: ElementSize): string {
  return size.widthInches === null ? formatMetricSize(size) : formatImperialSize(size);
}

/** Formats `size` in the unit that it was not typed in. */
export function formatConvertedSize(size: ElementSize): string {
  return size.widthInches === null ? formatImperialSize(size) : formatMetricSize(size);
}

/** For example "366 × 91 cm · Qty 2". */
export function formatElementSummary(element: MeasuredElement): string {
  return `${formatElementSize(element)} · Qty ${element.qty}`;
}
