import Big from 'big.js';

import type { Estimate, EstimateLine, Forecast, Rate, RateUnit } from './api/rates';
import { getElementArea, SQUARE_CM_PER_UNIT, type MeasuredElement } from './elements';
import { getDecimalCount, sumAmounts } from './money';
import { sumSiteCounts } from './sites';
import { toComparisonKey } from './text';

const MAX_MISSING_RATE_TYPE_COUNT = 20;

/** The total area and number of pieces of one or more elements. */
type Measure = { areaSqCm: Big.BigSource; qty: number };

export type EstimatedElement = MeasuredElement & { id: string; type: string };

/** The approved elements of one type, either on the sites that have a rate for every element or on the others. */
export type ElementGroup = Measure & {
  type: string;
  unit: RateUnit | null;
  rate: string | null;
  isSiteFullyRated: boolean;
  /** Counts each site only in the group of its first element. */
  siteCount: number;
};

/** Multiplies before it divides, so that the result is exact whenever it has a finite number of decimals. */
function priceMeasure(measure: Measure, unit: RateUnit, rate: Big.BigSource): Big {
  if (unit === 'piece') return Big(rate).times(measure.qty);
  return Big(rate).times(measure.areaSqCm).div(SQUARE_CM_PER_UNIT[unit]);
}

/** Returns a function that prices an element with `rates`, from its size as it was typed. */
export function createElementEstimator(rates: readonly Rate[], currency: string) {
  const ratesByTypeKey = new Map(rates.map((rate) => [toComparisonKey(rate.type), rate]));

  return function estimateElement(element: EstimatedElement): EstimateLine {
    const { unit, rate } = ratesByTypeKey.get(toComparisonKey(element.type)) ?? { unit: 'sq_ft', rate: null };
    const measure = { areaSqCm: getElementArea(element, 'sq_m').times(SQUARE_CM_PER_UNIT.sq_m), qty: element.qty };
    const quantity = unit === 'piece' ? Big(element.qty) : getElementArea(element, unit);
    const amount = rate && priceMeasure(measure, unit, rate).round(getDecimalCount(currency)).toFixed();
    return { elementId: element.id, type: element.type, unit, quantity: quantity.toFixed(), rate, amount };
  };
}

export function estimateSite(
  elements: readonly EstimatedElement[],
  rates: readonly Rate[],
  currency: string,
): Estimate {
  const lines = elements.map(createElementEstimator(rates, currency));
  const amounts = lines.flatMap((line) => line.amount ?? []);
  const isComplete = lines.length > 0 && amounts.length === lines.length;
  return { lines, totalAmount: isComplete ? sumAmounts(amounts) : null };
}

/** Adds the average of the complete estimates for each other site, so that a missing rate never counts as zero. */
export function buildForecast(groups: readonly ElementGroup[], siteCount: number): Forecast {
  const ratedGroups = groups.filter((group) => group.isSiteFullyRated);
  const surveyedSiteCount = sumSiteCounts(groups);
  const estimatedSiteCount = sumSiteCounts(ratedGroups);
  const missingRateTypes = groups.filter((group) => group.rate === null).map((group) => group.type);
  const basis = {
    estimatedSiteCount,
    missingRateSiteCount: surveyedSiteCount - estimatedSiteCount,
    unsurveyedSiteCount: siteCount - surveyedSiteCount,
    missingRateTypes: missingRateTypes.slice(0, MAX_MISSING_RATE_TYPE_COUNT),
  };
  if (estimatedSiteCount === 0) return { ...basis, amounts: null };

  const groupAmounts = ratedGroups.flatMap(({ unit, rate, ...measure }) =>
    unit && rate ? priceMeasure(measure, unit, rate) : [],
  );
  const estimated = Big(sumAmounts(groupAmounts));
  const amounts = {
    estimated: estimated.toFixed(0),
    averagePerSite: estimated.div(estimatedSiteCount).toFixed(0),
    forecast: estimated.times(siteCount).div(estimatedSiteCount).toFixed(0),
  };
  return { ...basis, amounts };
}
