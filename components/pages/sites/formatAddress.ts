import type { Site } from '@/domain/api/sites';

/** Appends the city unless the address already names it. */
export function formatAddress({ address, city }: Site): string {
  const parts = address.toLowerCase().includes(city.toLowerCase()) ? [address] : [address, city];
  return parts.filter(Boolean).join(', ');
}
