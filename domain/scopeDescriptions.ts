import type { Membership } from './api/memberships';

type NamedScope = Pick<Membership, 'scopeType' | 'scopeNames' | 'projectNames' | 'vendorName'>;

/** "North, West", or "North, West and 3 more" beyond `maxNameCount`. */
export function formatNameList(names: string[], maxNameCount = Infinity): string {
  const listedNames = names.slice(0, maxNameCount).join(', ');
  return names.length > maxNameCount ? `${listedNames} and ${names.length - maxNameCount} more` : listedNames;
}

export function describeProjectScope({ projectNames }: NamedScope, maxNameCount?: number): string {
  return projectNames.length === 0 ? 'All projects' : formatNameList(projectNames, maxNameCount);
}

export function describeSiteScope({ scopeType, scopeNames, vendorName }: NamedScope, maxNameCount?: number): string {
  const names = formatNameList(scopeNames, maxNameCount);
  const vendorCondition = vendorName === null ? '' : `, if given to ${vendorName}`;
  switch (scopeType) {
    case 'all':
      return vendorName === null ? 'All sites' : `Sites given to ${vendorName}`;
    case 'region':
      return `Sites in ${names}${vendorCondition}`;
    case 'sites':
      return scopeNames.length === 0 ? 'No sites' : `${names}${vendorCondition}`;
    case 'vendor':
      return vendorName === null || scopeNames.includes(vendorName)
        ? `Sites given to ${vendorName ?? names}`
        : 'No sites';
  }
}
