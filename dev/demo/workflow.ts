import type { ApiClient } from '@/dev/apiClient';

import {
  createCheckIn,
  submitDeployment,
  submitDesign,
  submitOutcome,
  submitRecce,
  submitSiteCost,
  type DemoSite,
} from './submissions';

type Submission = { approvalId: string | null };

const RECCE_REJECTION = 'The width looks short. Measure from pillar to pillar.';
const DESIGN_REJECTION = 'The dealer name is too small to read from the road.';

function getApprovalId({ approvalId }: Submission): string {
  if (!approvalId) throw new Error('submission.approvalId is null');
  return approvalId;
}

export async function approveSubmission(approver: ApiClient, submission: Submission): Promise<void> {
  await approver.call('decideApproval', { id: getApprovalId(submission), body: { status: 'approved' } });
}

async function rejectSubmission(approver: ApiClient, submission: Submission, comment: string): Promise<void> {
  await approver.call('decideApproval', { id: getApprovalId(submission), body: { status: 'rejected', comment } });
}

/** Takes a new site through the workflow, as its people would, and stops at `site.stage`. */
export async function advanceSite(site: DemoSite): Promise<void> {
  const { stage } = site;
  const { approver, manager } = site.team;
  if (stage === 'unassigned' || stage === 'assigned') return;
  if (stage === 'cancelled') {
    await manager.call('cancelSites', { id: site.projectId, body: { siteIds: [site.id] } });
    return;
  }
  if (stage === 'store_closed') return submitOutcome(site);
  if (stage === 'recce_draft') return createCheckIn(site, 'recce');

  if (stage === 'recce_resubmitted') await rejectSubmission(approver, await submitRecce(site), RECCE_REJECTION);
  const recce = await submitRecce(site);
  if (stage === 'recce_submitted' || stage === 'recce_resubmitted') return;
  if (stage === 'recce_rejected') return rejectSubmission(approver, recce, RECCE_REJECTION);
  await approveSubmission(approver, recce);

  if (site.project.requiresDesignApproval) {
    if (stage === 'design_resubmitted') await rejectSubmission(approver, await submitDesign(site), DESIGN_REJECTION);
    const design = await submitDesign(site);
    if (stage === 'design_submitted' || stage === 'design_resubmitted') return;
    if (stage === 'design_rejected') return rejectSubmission(approver, design, DESIGN_REJECTION);
    await approveSubmission(approver, design);
  }
  if (stage === 'deploy_pending') return;
  if (stage === 'deploy_in_progress') return createCheckIn(site, 'deploy');

  const deployment = await submitDeployment(site);
  if (stage === 'deploy_rejected') {
    return rejectSubmission(approver, deployment, 'Add a photo with the lights switched on.');
  }
  const cost = await submitSiteCost(site);
  if (stage === 'deploy_submitted') return;
  await approveSubmission(approver, deployment);
  await approveSubmission(manager, cost);
}
