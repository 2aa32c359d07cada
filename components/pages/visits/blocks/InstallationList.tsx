import { useEffect } from 'react';
import { useFieldArray } from 'react-hook-form';

import { useVisitForm } from '@/components/pages/visits/visitFormContext';
import { buildInstallations } from '@/services/visits/initialDraft';

import { InstallationCard } from './InstallationCard';

export function InstallationList() {
  const { site, form } = useVisitForm();
  const { fields, replace } = useFieldArray({ control: form.control, name: 'installations' });
  const isUpToDate = site.elements.every(({ id }, index) => fields[index]?.elementId === id);

  // The form can open on a cached site whose recce has since been replaced.
  useEffect(() => {
    if (!isUpToDate) replace(buildInstallations(site, form.getValues()));
  }, [isUpToDate, replace, site, form]);

  return (
    isUpToDate &&
    site.elements.map((element, index) => <InstallationCard key={element.id} index={index} element={element} />)
  );
}
