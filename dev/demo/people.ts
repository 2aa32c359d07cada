import type { RoleTemplateName } from '@/domain/rights';

export const REGIONS = ['North', 'East', 'South', 'West'] as const;
export type Region = (typeof REGIONS)[number];

export type DemoPerson = { displayName: string; email: string; roleName: RoleTemplateName };

export const ORGANISATION_NAME = 'Kestrel Brandworks';

export const ADMINISTRATOR: DemoPerson = {
  displayName: 'Kavita Menon',
  email: 'admin@kestrel.example',
  roleName: 'Administrator',
};
export const MANAGER: DemoPerson = {
  displayName: 'Rohan Desai',
  email: 'manager@kestrel.example',
  roleName: 'Project manager',
};
export const APPROVER: DemoPerson = {
  displayName: 'Farah Siddiqui',
  email: 'approver@kestrel.example',
  roleName: 'Approver',
};

export const FIELD_EXECUTIVES: Record<Region, DemoPerson> = {
  North: { displayName: 'Harpreet Gill', email: 'harpreet@kestrel.example', roleName: 'Field executive' },
  East: { displayName: 'Sourav Mitra', email: 'sourav@kestrel.example', roleName: 'Field executive' },
  South: { displayName: 'Lakshmi Iyer', email: 'lakshmi@kestrel.example', roleName: 'Field executive' },
  West: { displayName: 'Nikhil Patil', email: 'field@kestrel.example', roleName: 'Field executive' },
};

export const VENDORS: Record<Region, DemoPerson & { vendorName: string }> = {
  North: {
    vendorName: 'Yamuna Neon Works',
    displayName: 'Vikram Chauhan',
    email: 'vikram@yamuna.example',
    roleName: 'Vendor',
  },
  East: {
    vendorName: 'Hooghly Print House',
    displayName: 'Ananya Bose',
    email: 'ananya@hooghly.example',
    roleName: 'Vendor',
  },
  South: {
    vendorName: 'Deccan Displays',
    displayName: 'Joseph Mathew',
    email: 'joseph@deccan.example',
    roleName: 'Vendor',
  },
  West: {
    vendorName: 'Sunbeam Signcraft',
    displayName: 'Zoya Merchant',
    email: 'vendor@sunbeam.example',
    roleName: 'Vendor',
  },
};

export const DEMO_LOGINS = [ADMINISTRATOR, MANAGER, APPROVER, FIELD_EXECUTIVES.West, VENDORS.West];
