import { Redirect, router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Save from 'lucide-react-native/icons/save';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { isOnboarded } from '@/domain/company';
import { ownsLifetime } from '@/domain/licence';
import { QUOTE_STATUSES } from '@/domain/quote';
import { profileTitle } from '@/features/company/CompanyScreen';
import { STATUSES } from '@/features/documents/status';
import { describeLicence } from '@/features/licence/text';
import { NewJobButton, NoProjects, ProjectRow } from '@/features/projects/ProjectRow';
import { HOME, SECTIONS } from '@/features/shell/sections';
import { common } from '@/i18n/common';
import { CHECKS_SHOWN, getHome, type Home } from '@/services/home';
import { loadExample } from '@/services/projects/example';
import { Button } from '@/ui/Button';
import { Cells } from '@/ui/Cells';
import { Loaded } from '@/ui/Loaded';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { useIsWide } from '@/ui/theme';
import { useQuery } from '@/ui/useQuery';
import { text as backupText } from '../backup/text';
import { UnitRow, unitText } from '../units/UnitRow';
import { searchTitle } from './SearchScreen';
import { ToChase } from './ToChase';

const text = {
  example: { en: 'Load an example project', fr: 'Charger un chantier d’exemple' },
  quotes: { en: 'Quotes', fr: 'Devis' },
  recent: { en: 'Recent projects', fr: 'Chantiers récents' },
  needed: { en: 'Needed before the first quote', fr: 'À compléter avant le premier devis' },
};

function Dashboard({
  company,
  licence,
  quoteCounts,
  projects,
  toChase,
  checksDue,
  notBackedUp,
}: Home): ReactElement {
  const ctx = useServices();
  const wide = useIsWide();
  return (
    <Screen
      title={company.name || HOME.label}
      back={false}
      actions={[{ label: searchTitle, icon: Search, onPress: () => router.push('/search') }]}
      footer={<NewJobButton />}
    >
      {(!isOnboarded(company) || !ownsLifetime(licence) || notBackedUp > 0) && (
        <Plate flush>
          {!ownsLifetime(licence) && (
            <Row
              selected
              icon={Hourglass}
              title={describeLicence(licence)}
              onPress={() => router.push('/licence')}
            />
          )}
          {notBackedUp > 0 && (
            <Row
              icon={Save}
              title={backupText.since(notBackedUp)}
              onPress={() => router.push('/backup')}
            />
          )}
          {!isOnboarded(company) && (
            <Row
              icon={Building}
              title={profileTitle}
              subtitle={text.needed}
              onPress={() => router.push('/company')}
            />
          )}
        </Plate>
      )}
      <Plate title={text.quotes} flush>
        <Cells
          columns={4}
          variant="figure"
          cells={QUOTE_STATUSES.map((status) => ({
            label: STATUSES[status].label,
            value: String(quoteCounts[status] ?? 0),
            testID: `count-${status}`,
            onPress: () => router.navigate(`/documents?status=${status}`),
          }))}
        />
      </Plate>
      <Plate flush>
        <Cells
          columns={wide ? 6 : 3}
          cells={SECTIONS.map(({ path, label, icon }) => ({
            label,
            icon,
            onPress: () => router.navigate(path),
          }))}
        />
      </Plate>
      <ToChase documents={toChase} />
      {checksDue.length > 0 && (
        <Plate title={unitText.checksDue} flush>
          {checksDue.slice(0, CHECKS_SHOWN).map((unit) => (
            <UnitRow key={unit.id} unit={unit} />
          ))}
          {checksDue.length > CHECKS_SHOWN && (
            <Button
              variant="quiet"
              label={common.showMore}
              onPress={() => router.push('/leak-checks')}
            />
          )}
        </Plate>
      )}
      <Plate title={text.recent} flush>
        {projects.length === 0 ? (
          <>
            <Row
              icon={Eye}
              title={text.example}
              onPress={async () => router.push(`/projects/${await loadExample(ctx)}`)}
            />
            <NoProjects />
          </>
        ) : (
          projects.map((project) => <ProjectRow key={project.id} project={project} />)
        )}
      </Plate>
    </Screen>
  );
}

export function HomeScreen(): ReactElement {
  return (
    <Loaded query={useQuery(getHome)}>
      {(home) => (home.needsOnboarding ? <Redirect href="/onboarding" /> : <Dashboard {...home} />)}
    </Loaded>
  );
}
