import type { Vendor, VendorInput } from '@/domain/api/vendors';
import { diffAuditValues } from '@/domain/auditValues';
import { createFieldError, DomainError, requireRecord } from '@/domain/errors';
import { getOwnVendorIds } from '@/domain/grants';
import type { Member } from '@/server/access/member';
import type { Database } from '@/server/database/query';
import type { Transaction } from '@/server/database/transaction';
import { insertAuditEntry } from '@/server/features/audit/writer';
import { lockAdministration } from '@/server/features/organisations/administration';

import { deleteUnusedVendor, findVendor, findVendorByName, insertVendor, saveVendor } from './queries';

async function assertNameAvailable(database: Database, orgId: string, name: string, vendorId?: string): Promise<void> {
  const existingVendor = await findVendorByName(database, orgId, name);
  if (existingVendor && existingVendor.id !== vendorId) {
    throw createFieldError('name', 'There is already a vendor with this name', 'duplicate_name');
  }
}

function getAuditValues({ name, region }: Vendor) {
  return { name, region };
}

export async function createVendor(transaction: Transaction, caller: Member, input: VendorInput): Promise<Vendor> {
  const { member } = await lockAdministration(transaction, caller, 'user.manage');
  if (getOwnVendorIds(member)) {
    throw new DomainError('forbidden', 'Your access is limited to your own vendor, so you cannot add another.');
  }
  await assertNameAvailable(transaction, member.orgId, input.name);

  const vendor = await insertVendor(transaction, member.orgId, input);
  await insertAuditEntry(transaction, member, {
    action: 'vendor.create',
    targetId: vendor.id,
    newValues: getAuditValues(vendor),
  });
  return vendor;
}

export async function updateVendor(
  transaction: Transaction,
  caller: Member,
  vendorId: string,
  changes: Partial<VendorInput>,
): Promise<Vendor> {
  const { member } = await lockAdministration(transaction, caller, 'user.manage');
  const vendor = requireRecord(await findVendor(transaction, member, vendorId), 'vendor');
  if (changes.name) await assertNameAvailable(transaction, member.orgId, changes.name, vendorId);

  const updated = await saveVendor(transaction, { ...vendor, ...changes });
  if (diffAuditValues(vendor, updated)) {
    await insertAuditEntry(transaction, member, {
      action: 'vendor.update',
      targetId: vendorId,
      oldValues: getAuditValues(vendor),
      newValues: getAuditValues(updated),
    });
  }
  return updated;
}

export async function deleteVendor(transaction: Transaction, caller: Member, vendorId: string): Promise<void> {
  const { member } = await lockAdministration(transaction, caller, 'user.manage');
  const vendor = requireRecord(await findVendor(transaction, member, vendorId), 'vendor');

  if (!(await deleteUnusedVendor(transaction, vendorId))) {
    throw new DomainError('in_use', `${vendor.name} has sites, people or submissions, so it cannot be deleted.`);
  }
  await insertAuditEntry(transaction, member, {
    action: 'vendor.delete',
    targetId: vendorId,
    oldValues: getAuditValues(vendor),
  });
}
