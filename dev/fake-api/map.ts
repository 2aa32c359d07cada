import type { MapSite } from '@/domain/api/map';
import { getPointBounds, mergeBounds } from '@/domain/bounds';

import type { Handlers } from './handler';
import { getProject, listSites } from './lookups';

export const mapHandlers: Handlers = {
  // Every site is listed, so the app never calls getMapArea.
  getProjectMap({ id, ...caller }) {
    const allSites = listSites(caller, getProject(caller, id).id);
    const sites = allSites.flatMap(({ location, rejection, deployStatus, ...site }): MapSite[] =>
      location ? [{ ...site, location, status: rejection?.kind === 'deploy' ? 'rejected' : deployStatus }] : [],
    );
    const bounds = sites.length > 0 ? sites.map((site) => getPointBounds(site.location)).reduce(mergeBounds) : null;
    return { sites, cells: [], bounds, missingLocationCount: allSites.length - sites.length };
  },
};
