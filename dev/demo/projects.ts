import type { ApprovalFlag } from '@/domain/api/approvals';

import type { Brand } from './drawings';

/** The point in the workflow at which a demo site stops. */
export type Stage =
  | 'unassigned'
  | 'cancelled'
  | 'assigned'
  | 'store_closed'
  | 'recce_draft'
  | 'recce_submitted'
  | 'recce_rejected'
  | 'recce_resubmitted'
  | 'design_submitted'
  | 'design_rejected'
  | 'design_resubmitted'
  | 'deploy_pending'
  | 'deploy_in_progress'
  | 'deploy_submitted'
  | 'deploy_rejected'
  | 'completed';

export type SitePlan = { stage: Stage; flag?: ApprovalFlag };

export type DemoProject = {
  name: string;
  brand: Brand;
  storeIdPrefix: string;
  storeNameSuffixes: string[];
  costCap: string;
  /** A cost without a site, on top of the vendors' site costs. */
  printingCost: string;
  requiresDesignApproval: boolean;
  sitePlans: SitePlan[];
};

export function planSites(siteCounts: Partial<Record<Stage, number>>): SitePlan[] {
  return Object.entries(siteCounts).flatMap(([stage, siteCount]) =>
    Array<SitePlan>(siteCount).fill({ stage: stage as Stage }),
  );
}

export const DEMO_PROJECTS: DemoProject[] = [
  {
    name: 'Dealer Signage, Phase 2',
    brand: { name: 'Monsoon Paints', slogan: 'Colour that lasts', colour: '#B4372F' },
    storeIdPrefix: 'MP',
    storeNameSuffixes: ['Hardware', 'Paint House', 'Traders', 'Colour World', 'Enterprises'],
    costCap: '3000000',
    printingCost: '120000',
    requiresDesignApproval: false,
    sitePlans: planSites({
      completed: 4,
      deploy_pending: 8,
      recce_submitted: 3,
      recce_draft: 4,
      store_closed: 2,
      assigned: 89,
      unassigned: 40,
    }),
  },
  {
    name: 'Retail Counter Refresh',
    brand: { name: 'Orbit Mobile', slogan: 'Always in range', colour: '#4B3AA8' },
    storeIdPrefix: 'OM',
    storeNameSuffixes: ['Telecom', 'Mobile Zone', 'Electronics', 'Phone Care'],
    costCap: '800000',
    printingCost: '145500',
    requiresDesignApproval: true,
    sitePlans: planSites({
      completed: 9,
      deploy_submitted: 2,
      deploy_in_progress: 2,
      deploy_pending: 5,
      design_submitted: 2,
      design_resubmitted: 1,
      design_rejected: 1,
      assigned: 32,
      unassigned: 6,
    }),
  },
  {
    name: 'Spring Fascia Rollout',
    brand: { name: 'Amberleaf Tea', slogan: 'Fresh from the hills', colour: '#0E7C5F' },
    storeIdPrefix: 'AT',
    storeNameSuffixes: ['Stores', 'Supermarket', 'Provisions', 'Kirana', 'Mini Mart', 'Bazaar'],
    costCap: '1200000',
    printingCost: '280000',
    requiresDesignApproval: false,
    sitePlans: [
      ...planSites({ completed: 36 }),
      { stage: 'deploy_submitted', flag: 'distant_check_in' },
      { stage: 'deploy_submitted', flag: 'element_not_installed' },
      { stage: 'deploy_submitted', flag: 'reused_photo' },
      { stage: 'recce_submitted', flag: 'site_location_missing' },
      { stage: 'recce_submitted', flag: 'low_accuracy' },
      { stage: 'recce_submitted', flag: 'mock_location' },
      { stage: 'recce_submitted', flag: 'gallery_photo' },
      ...planSites({
        deploy_submitted: 4,
        deploy_rejected: 3,
        deploy_in_progress: 6,
        deploy_pending: 12,
        recce_submitted: 3,
        recce_resubmitted: 1,
        recce_rejected: 4,
        recce_draft: 5,
        store_closed: 2,
        assigned: 20,
        unassigned: 5,
        cancelled: 2,
      }),
    ],
  },
];
