import { defineEndpoints } from './endpoint';

export const mapEndpoints = defineEndpoints({});
