import type { OwnMembership, Profile } from '@/domain/api/account';
import type { ApprovalDetail } from '@/domain/api/approvals';
import type { AuditEntry } from '@/domain/api/audit';
import type { CostItem } from '@/domain/api/costs';
import type { Notification } from '@/domain/api/notifications';
import type { Organisation } from '@/domain/api/organisations';
import type { Role } from '@/domain/api/roles';
import type { SiteDetail } from '@/domain/api/sites';
import type { Vendor } from '@/domain/api/vendors';
import type { ProjectFields } from '@/domain/projects';
import type { ReceivedFile } from '@/server/http/multipart';

// Records refer to each other directly, so a change to one shows in every record that contains it.

export type StoredMember = OwnMembership & { user: Profile; notifications: Notification[] };
export type StoredProject = ProjectFields & { id: string; committedCost: string; elementTypes: string[] };
export type StoredSite = SiteDetail & { project: StoredProject };
export type StoredCost = CostItem & { site: StoredSite | null };
export type StoredApproval = Omit<ApprovalDetail, 'restriction' | 'budget' | 'deciderNames'> & {
  project: StoredProject;
  site: StoredSite | null;
  cost: StoredCost | null;
  vendorId: string | null;
};
/** `approval` is that of the submission which the file belongs to. */
export type StoredFile = ReceivedFile & {
  id: string;
  fileUrl: string;
  clientRef: string;
  uploadedBy: string;
  approval?: StoredApproval;
};

export type StoredOrganisation = ReturnType<typeof createStoredOrganisation>;
export type Store = ReturnType<typeof createStore>;

/** `members` is keyed by user ID, and every other map by its record's ID. */
export function createStoredOrganisation(organisation: Organisation) {
  return {
    ...organisation,
    members: new Map<string, StoredMember>(),
    roles: new Map<string, Role>(),
    vendors: new Map<string, Vendor>(),
    projects: new Map<string, StoredProject>(),
    sites: new Map<string, StoredSite>(),
    costs: new Map<string, StoredCost>(),
    approvals: new Map<string, StoredApproval>(),
    files: new Map<string, StoredFile>(),
    auditEntries: new Map<string, AuditEntry>(),
  };
}

export function createStore() {
  return {
    codesByEmail: new Map<string, string>(),
    usersByEmail: new Map<string, Profile>(),
    usersByToken: new Map<string, Profile>(),
    organisations: new Map<string, StoredOrganisation>(),
    /** Keyed by user ID and `clientRef`. */
    completedWrites: new Map<string, { content: string; response: unknown }>(),
  };
}
