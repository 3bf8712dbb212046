import { useQuery } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderCode from 'lucide-react-native/icons/folder-code';
import FolderGit from 'lucide-react-native/icons/folder-git-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Chip, IconButton, showMenu, SwipeRow } from '../../../components';
import { countOf, formatAgo } from '../../../services';
import { radius, themedStyles } from '../../../theme';
import { isWithin, PACKAGES_FOLDER, walkProject } from '../../files';
import type { Project } from '../project';
import { deleteAction, renameAction, type ProjectAction } from '../project-actions';
import { openProject, useOpenProjectId } from '../session-store';

interface ProjectCardProps {
  project: Project;
  /** Offered between Rename and Delete. */
  moreActions: ProjectAction[];
  now: number;
}

async function countFiles(projectId: string): Promise<number> {
  const entries = await walkProject(projectId);
  return entries.filter(({ kind, path }) => kind === 'file' && !isWithin(path, PACKAGES_FOLDER))
    .length;
}

export function ProjectCard({ project, moreActions, now }: ProjectCardProps): ReactNode {
  const styles = useStyles();
  const isOpen = useOpenProjectId() === project.id;
  const files = useQuery({
    queryKey: ['file-count', project.id],
    queryFn: () => countFiles(project.id),
  });
  const count = files.data === undefined ? '…' : countOf(files.data, 'file');

  const showActions = async (): Promise<void> => {
    const action = await showMenu({
      title: project.name,
      items: [renameAction, ...moreActions, deleteAction],
    });
    await action?.run(project);
  };

  return (
    <SwipeRow
      itemId={project.id}
      actions={[renameAction, deleteAction].map((action) => ({
        ...action,
        run: () => action.run(project),
      }))}
    >
      <View style={styles.row}>
        <View style={styles.card}>
          <Card
            title={project.name}
            detail={project.remoteRepo ? `${count} · ${project.remoteRepo}` : count}
            aside={formatAgo(project.lastOpenedAt, now)}
            icon={project.remoteRepo ? FolderGit : FolderCode}
            badge={isOpen && <Chip label="Open" tone="success" dot />}
            live={isOpen}
            onPress={() => openProject(project.id)}
            onLongPress={showActions}
          />
        </View>
        <IconButton
          label={`Actions for ${project.name}`}
          icon={Ellipsis}
          style={styles.more}
          onPress={showActions}
        />
      </View>
    </SwipeRow>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  // The button covers the card's corners, so that the two read as one shape.
  card: { flex: 1, marginRight: -radius.control },
  more: {
    width: 52,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.divider,
    borderRadius: radius.card,
    borderTopLeftRadius: 0,
    borderBottomLeftRadius: 0,
    backgroundColor: colors.card,
  },
}));
