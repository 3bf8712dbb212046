import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { reportingErrors, Text, Touchable } from '../../../components';
import { radius, space, themedStyles, useTheme } from '../../../theme';
import type { Project } from '../../projects';
import { chooseRepo } from '../deploy-actions';
import { pickRepo } from './RepoPicker';

const PROMPT = 'Choose a repository';

async function askRepo({ id, name }: Project): Promise<void> {
  const repo = await pickRepo({ title: PROMPT, projectName: name });
  if (repo) await chooseRepo(id, repo);
}

export function RepoField({
  project,
  disabled,
}: {
  project: Project;
  disabled: boolean;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const repo = project.remoteRepo;
  return (
    <View style={styles.field}>
      <Text variant="label" tone="detail">
        Repository
      </Text>
      <Touchable
        aria-label="Repository"
        accessibilityHint={repo ?? PROMPT}
        disabled={disabled}
        style={styles.control}
        onPress={() => reportingErrors(() => askRepo(project))}
      >
        <Text
          variant={repo ? 'mono' : 'control'}
          tone={repo ? 'text' : 'accent'}
          numberOfLines={1}
          style={styles.name}
        >
          {repo ?? PROMPT}
        </Text>
        <ChevronsUpDown color={colors.detail} size={16} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.pressed,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  name: { flex: 1, fontSize: 15 },
}));
