import type { AccessOptions } from '@/components/pages/stakeholders/useAccessOptions';

import { ProjectQuestion } from './ProjectQuestion';
import { RoleField } from './RoleField';
import { SiteQuestion } from './SiteQuestion';
import { VendorQuestion } from './VendorQuestion';

/** The role and the three scope questions. Needs a `FormProvider` whose values include `AccessFormValues`. */
export function AccessFields({ options }: { options: AccessOptions }) {
  return (
    <>
      <RoleField roles={options.roles} />
      <ProjectQuestion projects={options.projects} />
      <SiteQuestion options={options} />
      <VendorQuestion vendors={options.vendors} />
    </>
  );
}
