import type { LucideIcon } from 'lucide-react-native';
import FilePen from 'lucide-react-native/icons/file-pen';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Bar, reportingErrors, Text, Touchable } from '../../../components';
import { countOf } from '../../../services';
import { radius, space, themedStyles, useTheme } from '../../../theme';
import type { ChangedFile, Job } from '../job';
import { openJobFile } from '../job-actions';

interface FileStripProps {
  job: Job;
  title: string;
  icon: LucideIcon;
  paths: string[];
}

function FileStrip({ job, title, icon: Icon, paths }: FileStripProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (paths.length === 0) return null;
  return (
    <Bar role="group" aria-label={`${title} files`} style={styles.strip}>
      <Text variant="label" tone="detail" style={styles.title}>
        {title}
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {paths.map((path) => (
          <Touchable
            key={path}
            role="link"
            aria-label={path}
            style={styles.file}
            onPress={() => reportingErrors(() => openJobFile(job, path))}
          >
            <Icon color={colors.accent} size={15} />
            <Text variant="mono" tone="supporting">
              {path}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Bar>
  );
}

export function JobFiles({ job }: { job: Job }): ReactNode {
  const styles = useStyles();
  const unlisted = job.changedFileCount - job.changedFiles.length;
  const pathsThatWere = (change: ChangedFile['change']): string[] =>
    job.changedFiles.filter((file) => file.change === change).map((file) => file.path);
  return (
    <>
      <FileStrip job={job} title="Attached" icon={Paperclip} paths={job.inputFiles} />
      <FileStrip job={job} title="Created" icon={FilePlus} paths={pathsThatWere('created')} />
      <FileStrip job={job} title="Changed" icon={FilePen} paths={pathsThatWere('changed')} />
      {unlisted > 0 && (
        <View style={[styles.strip, styles.rest]}>
          <Text variant="detail" tone="detail">
            {countOf(unlisted, 'more file')} written. See the project’s tree.
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  title: { minWidth: 76 },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  rest: { paddingVertical: space.sm },
}));
