import { defineEndpoints } from './endpoint';

export const mySiteEndpoints = defineEndpoints({});
