import type { Router } from '@/server/http/router';

import { registerAccountRoutes } from './account/routes';
import { registerApprovalRoutes } from './approvals/routes';
import { registerAuditRoutes } from './audit/routes';
import { registerCommentRoutes } from './comments/routes';
import { registerCostRoutes } from './costs/routes';
import { registerDesignRoutes } from './designs/routes';
import { registerFileRoutes } from './files/routes';
import { registerMapRoutes } from './map/routes';
import { registerMembershipRoutes } from './memberships/routes';
import { registerMySiteRoutes } from './my-sites/routes';
import { registerNotificationRoutes } from './notifications/routes';
import { registerOrganisationRoutes } from './organisations/routes';
import { registerProjectRoutes } from './projects/routes';
import { registerRateRoutes } from './rates/routes';
import { registerReportRoutes } from './reports/routes';
import { registerRoleRoutes } from './roles/routes';
import { registerSiteImportRoutes } from './site-import/routes';
import { registerSiteRoutes } from './sites/routes';
import { registerVendorRoutes } from './vendors/routes';
import { registerVisitRoutes } from './visits/routes';

export function registerFeatureRoutes(router: Router): void {
  registerAccountRoutes(router);
  registerApprovalRoutes(router);
  registerAuditRoutes(router);
  registerCommentRoutes(router);
  registerCostRoutes(router);
  registerDesignRoutes(router);
  registerFileRoutes(router);
  registerMapRoutes(router);
  registerMembershipRoutes(router);
  registerMySiteRoutes(router);
  registerNotificationRoutes(router);
  registerOrganisationRoutes(router);
  registerProjectRoutes(router);
  registerRateRoutes(router);
  registerReportRoutes(router);
  registerRoleRoutes(router);
  registerSiteImportRoutes(router);
  registerSiteRoutes(router);
  registerVendorRoutes(router);
  registerVisitRoutes(router);
}
