import HardHat from 'lucide-react-native/icons/hard-hat';
import { useState, type ReactElement } from 'react';
import { listProjects } from '@/services/projects/projectList';
import { Choice } from '@/ui/Choice';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { SearchBar } from '@/ui/SearchBar';
import { SplitView, type Selection } from '@/ui/SplitView';
import { usePaging } from '@/ui/usePaging';
import { useQuery } from '@/ui/useQuery';
import { NewJobButton, NoProjects, projectListText, ProjectRow } from './ProjectRow';
import { ProjectScreen } from './ProjectScreen';

const text = {
  title: { en: 'Projects', fr: 'Chantiers' },
  active: { en: 'Active', fr: 'En cours' },
  all: { en: 'All', fr: 'Tous' },
  chooseHint: { en: 'Its file opens here.', fr: 'Son dossier s’ouvrira ici.' },
};

function ProjectList({ selected, open }: Selection): ReactElement {
  const [search, setSearch] = useState('');
  const [scope, setScope] = useState<'active' | 'all'>('active');
  const { limit, more } = usePaging(scope + search);
  const query = useQuery(listProjects, { search, activeOnly: scope === 'active', limit });
  return (
    <Screen title={text.title} back={false} scroll={false} footer={<NewJobButton />}>
      <SearchBar label={projectListText.search} onChange={setSearch}>
        <Choice
          label={text.title}
          hideLabel
          value={scope}
          onChange={setScope}
          options={[
            { value: 'active', label: text.active },
            { value: 'all', label: text.all },
          ]}
        />
      </SearchBar>
      <Loaded query={query}>
        {(projects) => (
          <List
            items={projects}
            keyOf={({ id }) => id}
            extraData={selected}
            onEndReached={() => more(projects.length)}
            empty={<NoProjects />}
            renderItem={(project) => (
              <ProjectRow
                project={project}
                selected={project.id === selected}
                onPress={() => open(project.id, `/projects/${project.id}`)}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}

export function ProjectsScreen(): ReactElement {
  return (
    <SplitView
      list={(selection) => <ProjectList {...selection} />}
      detail={(id) => <ProjectScreen id={id} />}
      placeholder={
        <EmptyState icon={HardHat} title={projectListText.choose} hint={text.chooseHint} />
      }
    />
  );
}
