export const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export const ARTWORK_CONTENT_TYPES = [...IMAGE_CONTENT_TYPES, 'application/pdf'];

export const XLSX_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const DOCUMENT_CONTENT_TYPES = [
  ...ARTWORK_CONTENT_TYPES,
  XLSX_CONTENT_TYPE,
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
];
