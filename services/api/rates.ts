import { createReadHook } from './readHooks';

export const useRateCard = createReadHook('getRateCard');
export const useSiteEstimate = createReadHook('getSiteEstimate');
export const useForecast = createReadHook('getForecast');
