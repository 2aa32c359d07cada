import { screen } from '@testing-library/react-native';

import { createMember, createOrganisation } from '@/test/support/actors';
import { createProject, createSite, SITE_LOCATION } from '@/test/support/builders';

import { backend } from './backend';
import { pressButton } from './interactions';
import { renderApp, type TestApp } from './renderApp';

/** Creates an organisation with one site and a field executive whose phone is at that site. */
export async function createVisitScenario() {
  const admin = await createOrganisation(backend);
  const visitor = await createMember(admin, 'Field executive');
  const site = await createSite(admin, await createProject(admin));

  return {
    admin,
    visitor,
    site,
    openForm: (form: 'recce' | 'deployment') =>
      renderApp(visitor, `/sites/${site.id}/${form}`, {
        configureDevice: (device) => device.setPosition({ point: SITE_LOCATION }),
      }),
    /** Returns the site as the server has it after the submission. */
    async submitForm(app: TestApp) {
      await pressButton(app, /^Submit/);
      await screen.findByText(/ submitted$/);
      return admin.call('getSite', { id: site.id });
    },
  };
}
