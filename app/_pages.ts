import type { NavigatorScreenParams } from '@react-navigation/native';

import type { PageProps } from '@/components/layout/navigation';
import type { RouteName, StackRouteName, TabName } from '@/components/layout/routes';

import { ApprovalPage } from './ApprovalPage';
import { ApprovalsPage } from './ApprovalsPage';
import { AuditLogPage } from './AuditLogPage';
import { CostCreatePage } from './CostCreatePage';
import { CostsPage } from './CostsPage';
import { DeploymentPage } from './DeploymentPage';
import { DesignUploadPage } from './DesignUploadPage';
import { InvitePage } from './InvitePage';
import { MySitesPage } from './MySitesPage';
import { NotFoundPage } from './NotFoundPage';
import { NotificationsPage } from './NotificationsPage';
import { OrganisationSettingsPage } from './OrganisationSettingsPage';
import { OutboxPage } from './OutboxPage';
import { ProfilePage } from './ProfilePage';
import { ProjectCreatePage } from './ProjectCreatePage';
import { ProjectEditPage } from './ProjectEditPage';
import { ProjectPage } from './ProjectPage';
import { ProjectsPage } from './ProjectsPage';
import { RateCardPage } from './RateCardPage';
import { ReccePage } from './ReccePage';
import { ReportsPage } from './ReportsPage';
import { RoleCreatePage } from './RoleCreatePage';
import { RoleEditPage } from './RoleEditPage';
import { RolesPage } from './RolesPage';
import { ScanPage } from './ScanPage';
import { SiteCreatePage } from './SiteCreatePage';
import { SiteEditPage } from './SiteEditPage';
import { SiteImportPage } from './SiteImportPage';
import { SitePage } from './SitePage';
import { StakeholderPage } from './StakeholderPage';
import { StakeholdersPage } from './StakeholdersPage';
import { VendorsPage } from './VendorsPage';
import { VisitConfirmationPage } from './VisitConfirmationPage';
import { VisitOutcomePage } from './VisitOutcomePage';

export const pages = {
  Approval: ApprovalPage,
  Approvals: ApprovalsPage,
  AuditLog: AuditLogPage,
  CostCreate: CostCreatePage,
  Costs: CostsPage,
  Deployment: DeploymentPage,
  DesignUpload: DesignUploadPage,
  Invite: InvitePage,
  MySites: MySitesPage,
  NotFound: NotFoundPage,
  Notifications: NotificationsPage,
  OrganisationSettings: OrganisationSettingsPage,
  Outbox: OutboxPage,
  Profile: ProfilePage,
  Project: ProjectPage,
  ProjectCreate: ProjectCreatePage,
  ProjectEdit: ProjectEditPage,
  Projects: ProjectsPage,
  RateCard: RateCardPage,
  Recce: ReccePage,
  Reports: ReportsPage,
  RoleCreate: RoleCreatePage,
  RoleEdit: RoleEditPage,
  Roles: RolesPage,
  Scan: ScanPage,
  Site: SitePage,
  SiteCreate: SiteCreatePage,
  SiteEdit: SiteEditPage,
  SiteImport: SiteImportPage,
  Stakeholder: StakeholderPage,
  Stakeholders: StakeholdersPage,
  Vendors: VendorsPage,
  VisitConfirmation: VisitConfirmationPage,
  VisitOutcome: VisitOutcomePage,
};

/** Maps each route to the params that its page declares. */
type ParamList<Names extends RouteName> = {
  [Name in Names]: Parameters<(typeof pages)[Name]> extends [PageProps<infer Params>] ? Params : undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ParamList<StackRouteName> {
      Tabs: NavigatorScreenParams<ParamList<TabName>> | undefined;
    }
  }
}
