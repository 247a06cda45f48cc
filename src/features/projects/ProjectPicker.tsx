import { useState, type ReactElement } from 'react';
import { listProjects } from '@/services/projects/projectList';
import { List } from '@/ui/List';
import { SearchBar } from '@/ui/SearchBar';
import { Sheet } from '@/ui/Sheet';
import { usePaging } from '@/ui/usePaging';
import { useQuery } from '@/ui/useQuery';
import { NoProjects, ProjectRow, projectListText } from './ProjectRow';

export function ProjectPicker({
  onPick,
  onClose,
}: {
  onPick: (id: string) => unknown;
  onClose: () => void;
}): ReactElement {
  const [search, setSearch] = useState('');
  const { limit, more } = usePaging(search);
  const projects = useQuery(listProjects, { search, limit }).data;
  return (
    <Sheet title={projectListText.choose} scroll={false} onClose={onClose}>
      <SearchBar label={projectListText.search} onChange={setSearch} />
      {projects && (
        <List
          items={projects}
          keyOf={({ id }) => id}
          onEndReached={() => more(projects.length)}
          empty={<NoProjects />}
          renderItem={(project) => (
            <ProjectRow project={project} onPress={() => onPick(project.id)} />
          )}
        />
      )}
    </Sheet>
  );
}
