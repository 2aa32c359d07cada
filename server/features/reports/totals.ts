import Big from 'big.js';

import { getElementArea, type MeasuredElement } from '@/domain/elements';
import { toComparisonKey } from '@/domain/text';

export type Group<Item> = { label: string; items: Item[] };

/** The area in sq ft that a report prints for `element`. */
export function getRoundedArea(element: MeasuredElement): Big {
  return getElementArea(element).round(2);
}

/** Adds the rounded areas, so that a total equals the sum of the figures printed above it. */
export function sumRoundedAreas(elements: MeasuredElement[]): Big {
  return elements.reduce((total, element) => total.plus(getRoundedArea(element)), Big(0));
}

export function sumQuantities(elements: MeasuredElement[]): number {
  return elements.reduce((total, element) => total + element.qty, 0);
}

/** Groups `items` by label, ignoring case and spacing. The groups are in alphabetical order. */
export function groupByLabel<Item>(items: Item[], getLabel: (item: Item) => string): Group<Item>[] {
  const groupsByKey = new Map<string, Group<Item>>();
  for (const item of items) {
    const label = getLabel(item);
    const key = toComparisonKey(label);
    const group = groupsByKey.get(key) ?? { label, items: [] };
    group.items.push(item);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()].sort((first, second) => first.label.localeCompare(second.label, 'en'));
}
