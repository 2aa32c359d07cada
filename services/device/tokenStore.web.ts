import type { TokenStore } from './types';

export const tokenStore: TokenStore = {
  usesCookie: true,
  getToken: () => Promise.resolve(null),
  saveToken: () => Promise.resolve(),
  deleteToken: () => Promise.resolve(),
};
