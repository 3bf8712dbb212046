import Download from 'lucide-react-native/icons/download';
import FolderCode from 'lucide-react-native/icons/folder-code';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, column, EmptyState, Screen } from '../../components';
import { useNow, useWindowLayout } from '../../hooks';
import { space } from '../../theme';
import { CountedButton, QuotaBadge } from '../unlock';
import { ProjectCard } from './components/ProjectCard';
import { askImport, askNewProject, type ImportSource, type ProjectAction } from './project-actions';
import { useProjects } from './projects-store';

interface ProjectsScreenProps {
  importSources: ImportSource[];
  /** What other features add to each project's menu. */
  projectActions: ProjectAction[];
}

export function ProjectsScreen({ importSources, projectActions }: ProjectsScreenProps): ReactNode {
  const projects = useProjects();
  const now = useNow();
  const { compact } = useWindowLayout();
  const buttons = (
    <>
      <CountedButton
        counter="imports"
        label="Import"
        icon={compact ? undefined : Download}
        variant="secondary"
        onPress={() => askImport(importSources)}
      />
      <Button label="New" icon={Plus} onPress={askNewProject} />
    </>
  );
  const badge = (
    <View style={column}>
      <QuotaBadge />
    </View>
  );

  if (projects.length === 0) {
    return (
      <Screen title="Projects">
        {badge}
        <EmptyState
          icon={FolderCode}
          title="No projects yet"
          message="Start a Python script or a web page, or bring in a folder, a zip or a GitHub repository."
        >
          {buttons}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Projects" actions={buttons}>
      <FlatList
        data={projects}
        keyExtractor={(project) => project.id}
        windowSize={5}
        ListHeaderComponent={badge}
        renderItem={({ item }) => (
          <View style={[column, styles.row]}>
            <ProjectCard project={item} moreActions={projectActions} now={now} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.sm } });
