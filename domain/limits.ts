export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const LIMITS = {
  importRowCount: 100_000,
  importBytes: 25 * BYTES_PER_MEGABYTE,
  importInflatedBytes: 100 * BYTES_PER_MEGABYTE,
  uploadBytes: 15 * BYTES_PER_MEGABYTE,
  photoPixelCount: 50_000_000,
  photoLongEdgePixels: 1600,
  jsonBodyBytes: BYTES_PER_MEGABYTE,
  pageSize: 200,
  storeIdLength: 64,
  nameLength: 200,
  textLength: 2000,
  elementsPerRecce: 50,
  photosPerElement: 10,
  elementSideCm: 10_000,
  elementQuantity: 10_000,
  idsPerRequest: 10_000,
  ratesPerProject: 200,
  offlineSiteCount: 2500,
  siteDetailsPerRequest: 100,
} as const;
