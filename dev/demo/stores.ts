import type { Point } from '@/domain/geo';

import type { Region } from './people';

export type DemoStore = {
  storeId: string;
  name: string;
  address: string;
  city: string;
  region: Region;
  location: Point;
  contactRole: string;
  contactPhone: string;
};

const CITIES: [name: string, region: Region, latitude: number, longitude: number][] = [
  ['Mumbai', 'West', 19.09, 72.88],
  ['Delhi', 'North', 28.63, 77.21],
  ['Bengaluru', 'South', 12.97, 77.59],
  ['Pune', 'West', 18.52, 73.86],
  ['Kolkata', 'East', 22.57, 88.37],
  ['Chennai', 'South', 13.05, 80.22],
  ['Thane', 'West', 19.22, 72.98],
  ['Lucknow', 'North', 26.85, 80.95],
  ['Hyderabad', 'South', 17.39, 78.48],
  ['Ahmedabad', 'West', 23.03, 72.58],
  ['Bhubaneswar', 'East', 20.3, 85.82],
  ['Jaipur', 'North', 26.91, 75.79],
  ['Coimbatore', 'South', 11.02, 76.96],
];

const NAME_PREFIXES = [
  'Annapurna',
  'Blue Lotus',
  'City Centre',
  'Evergreen',
  'Five Star',
  'Golden Gate',
  'Heritage',
  'Janata',
  'Kaveri',
  'Lucky',
  'Mayur',
  'New Bharat',
  'Om Sai',
  'Prakash',
  'Royal',
  'Sagar',
  'Triveni',
];
const STREETS = [
  'Market Road',
  'Gandhi Marg',
  'Bank Street',
  'Nehru Chowk',
  'Fort Road',
  'Cinema Lane',
  'Post Office Road',
];
const CONTACT_ROLES = ['Owner', 'Store manager', 'Cashier'];
const GOLDEN_ANGLE_RADIANS = 2.39996;

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

/** Builds a made-up store in a real city. The same arguments always give the same store. */
export function buildStore(storeIdPrefix: string, nameSuffixes: readonly string[], index: number): DemoStore {
  const [city, region, cityLatitude, cityLongitude] = getCyclicItem(CITIES, index);
  const offsetDegrees = 0.004 + (index % 11) * 0.003;
  const angle = index * GOLDEN_ANGLE_RADIANS + storeIdPrefix.charCodeAt(0);
  return {
    storeId: `${storeIdPrefix}-${1001 + index}`,
    name: `${getCyclicItem(NAME_PREFIXES, index)} ${getCyclicItem(nameSuffixes, index)}`,
    address: `${1 + ((index * 37) % 180)} ${getCyclicItem(STREETS, index)}`,
    city,
    region,
    location: {
      latitude: Number((cityLatitude + offsetDegrees * Math.sin(angle)).toFixed(5)),
      longitude: Number((cityLongitude + offsetDegrees * Math.cos(angle)).toFixed(5)),
    },
    contactRole: getCyclicItem(CONTACT_ROLES, index),
    contactPhone: `+91 55501 ${10000 + index}`,
  };
}
