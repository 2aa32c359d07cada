import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { MultiSelectField } from '@/components/common/SelectField';
import type { AccessFormValues } from '@/components/pages/stakeholders/accessForm';
import { type ScopeOptions, scopeSiteSchema } from '@/domain/api/memberships';
import { useSiteSearch } from '@/services/api/sites';
import { joinDetails } from '@/utils/formatText';

/** `projects` are the projects that the stakeholder will see. Only their sites are offered. */
export function SitesField({ projects }: Pick<ScopeOptions, 'projects'>) {
  const { control } = useFormContext<AccessFormValues>();
  const { field, fieldState } = useController({ control, name: 'sites' });
  const { value: chosenSites, onChange: setChosenSites, ref } = field;
  const [search, setSearch] = useState('');
  // Listed first while nothing is searched. It is not updated on a tick, so rows do not move under the pointer.
  const [pinnedSites, setPinnedSites] = useState(chosenSites);
  const projectIds = projects.map((project) => project.id).join(',') || undefined;
  const results = useSiteSearch({ query: { search, projectIds } }, { keepsPreviousData: true });

  const projectNames = new Map(projects.map((project) => [project.id, project.name]));
  const matchingSites = results.data ?? [];
  const listedSites = new Map([...(search ? [] : pinnedSites), ...matchingSites].map((site) => [site.id, site]));

  function changeSearch(nextSearch: string) {
    setSearch(nextSearch);
    setPinnedSites(chosenSites);
  }

  function chooseSites(siteIds: string[]) {
    const sites = siteIds.map((siteId) => listedSites.get(siteId) ?? chosenSites.find((site) => site.id === siteId));
    setChosenSites(scopeSiteSchema.array().parse(sites));
  }

  return (
    <MultiSelectField
      ref={ref}
      label="Sites"
      error={fieldState.error?.message}
      values={chosenSites.map((site) => site.id)}
      onChange={chooseSites}
      options={[...listedSites.values()].map((site) => ({
        value: site.id,
        label: site.storeId,
        description: joinDetails(site.name, projectNames.get(site.projectId) ?? 'Not in the chosen projects'),
      }))}
      remoteSearch={{ value: search, onChange: changeSearch }}
      onEndReached={results.fetchNextPage}
      isLoading={results.isFetching}
      emptyMessage={results.error?.message ?? 'There are no sites yet.'}
    />
  );
}
