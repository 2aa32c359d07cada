import { useFormContext, useWatch } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { FormChipsField, FormMultiSelectField } from '@/components/common/FormFields';
import type { AccessFormValues } from '@/components/pages/stakeholders/accessForm';
import type { ScopeOptions } from '@/domain/api/memberships';
import type { Scope } from '@/domain/scope';
import { countSitesByRegion, countVendorSites } from '@/domain/scopeCounts';
import { useMember } from '@/services/session/hooks';
import { formatQuantity } from '@/utils/formatNumber';

import { SitesField } from './SitesField';

const ANSWERS: { value: Scope['scopeType']; label: string }[] = [
  { value: 'all', label: 'All sites' },
  { value: 'region', label: 'By region' },
  { value: 'vendor', label: 'By vendor' },
  { value: 'sites', label: 'Chosen sites' },
];

export function SiteQuestion({ options }: { options: ScopeOptions }) {
  const { scopeType: ownScopeType } = useMember();
  const form = useFormContext<AccessFormValues>();
  const [answer, regions, projectAnswer, projectIds] = useWatch({
    control: form.control,
    name: ['siteAnswer', 'regions', 'projectAnswer', 'projectIds'],
  });

  function isProjectIncluded(projectId: string): boolean {
    return projectAnswer !== 'chosen' || projectIds.length === 0 || projectIds.includes(projectId);
  }

  const siteGroups = options.siteGroups.filter((group) => isProjectIncluded(group.projectId));
  const grantableAnswers = ANSWERS.filter(
    ({ value }) => ownScopeType === 'all' || value === ownScopeType || value === 'sites',
  );

  return (
    <Card>
      <FormChipsField
        form={form}
        name="siteAnswer"
        label="Which sites in those projects?"
        options={grantableAnswers}
        hint={answer === 'all' ? 'Including sites that are added later.' : undefined}
      />
      {answer === 'region' && (
        <FormMultiSelectField
          form={form}
          name="regions"
          label="Regions"
          options={countSitesByRegion(siteGroups, regions).map(({ region, siteCount }) => ({
            value: region,
            label: region,
            description: formatQuantity(siteCount, 'site'),
          }))}
          emptyMessage="No site has a region yet."
        />
      )}
      {answer === 'vendor' && (
        <FormMultiSelectField
          form={form}
          name="vendorIds"
          label="Sites given to"
          options={options.vendors.map(({ id, name }) => ({
            value: id,
            label: name,
            description: formatQuantity(countVendorSites(siteGroups, id), 'site'),
          }))}
          emptyMessage="There are no vendors yet."
        />
      )}
      {answer === 'sites' && <SitesField projects={options.projects.filter(({ id }) => isProjectIncluded(id))} />}
    </Card>
  );
}
