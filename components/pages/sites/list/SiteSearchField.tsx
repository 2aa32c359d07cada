import { SearchField } from '@/components/common/SearchField';
import type { SiteFilter } from '@/domain/api/sites';

type SiteSearchFieldProps = { filter: SiteFilter; onChange: (changes: SiteFilter) => void };

export function SiteSearchField({ filter, onChange }: SiteSearchFieldProps) {
  return (
    <SearchField
      value={filter.search ?? ''}
      onChange={(search) => onChange({ search: search || undefined })}
      placeholder="Store ID, name or city"
      accessibilityLabel="Search sites"
      className="wide:w-56"
    />
  );
}
