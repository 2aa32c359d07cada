import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { buildRouteAction, useAppNavigation } from '@/components/layout/navigation';
import { ADMINISTRATION_SECTIONS, canOpenRoute, SECTIONS } from '@/components/layout/routes';
import { useMember } from '@/services/session/hooks';

const DESCRIPTIONS = {
  Stakeholders: 'Invite people and choose what they see',
  Roles: 'What each role is allowed to do',
  Vendors: 'The firms that print and install',
  AuditLog: 'Who changed what, and when',
  OrganisationSettings: 'Name and currency',
};

export function AdministrationCard() {
  const navigation = useAppNavigation();
  const member = useMember();
  const sections = ADMINISTRATION_SECTIONS.filter((section) => canOpenRoute(member, section));
  if (sections.length === 0) return null;

  return (
    <Card isFlush title="Administration" className="pb-1.5">
      {sections.map((section) => (
        <ListRow
          key={section}
          icon={SECTIONS[section].icon}
          title={SECTIONS[section].label}
          subtitle={DESCRIPTIONS[section]}
          onPress={() => navigation.dispatch(buildRouteAction(section))}
        />
      ))}
    </Card>
  );
}
