import { z } from 'zod';

export const IMPORT_FIELD_LABELS = {
  storeId: 'Store ID',
  name: 'Name',
  address: 'Address',
  city: 'City',
  region: 'Region',
  latitude: 'Latitude',
  longitude: 'Longitude',
  coordinates: 'Coordinates',
  contactRole: 'Contact role',
  contactPhone: 'Contact phone',
  assigneeEmail: 'Assignee e-mail',
  vendor: 'Vendor',
} as const;

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;
export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];
export const importFieldSchema = z.enum(IMPORT_FIELDS);

/** The cells of one row. A field that no column is mapped to is absent. */
export type ImportValues = Partial<Record<ImportField, string>>;

/** Maps a field to a column heading. An empty heading leaves the field out of the import. */
export type ColumnMapping = Partial<Record<ImportField, string>>;
