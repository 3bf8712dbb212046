import { useIsFocused } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Header, IconButton, useOverlayOpen } from '../../../components';
import { useKeyboardHeight, useWindowLayout } from '../../../hooks';
import { themedStyles } from '../../../theme';
import { jobTitle, type Job } from '../job';
import { askToDeleteJob, copyOutput, shareOutput } from '../job-actions';
import { Console } from './Console';
import { ExtensionParts } from './ExtensionParts';
import { JobControls } from './JobControls';
import { JobFiles } from './JobFiles';
import { JobInput } from './JobInput';
import { JobNotices } from './JobNotices';

/** Points above the keyboard below which the header is hidden, to keep the input row visible. */
const MIN_HEIGHT_WITH_HEADER = 500;

interface JobDetailProps {
  job: Job;
  visible: boolean;
  subtitle?: string;
  /** Ends the header, as a pane's Close button does. */
  lastAction?: ReactNode;
  onBack?(): void;
  onShowJob(jobId: string): void;
  onDeleted(): void;
}

/** The same in the Editor's pane and on its own screen. Key it by the job's id. */
export function JobDetail({
  job,
  visible,
  subtitle,
  lastAction,
  onBack,
  onShowJob,
  onDeleted,
}: JobDetailProps): ReactNode {
  const styles = useStyles();
  const isScreenFocused = useIsFocused();
  const isOverlayOpen = useOverlayOpen();
  const { height } = useWindowLayout();
  const keyboardHeight = useKeyboardHeight();
  const isKeyboardVisible = keyboardHeight > 0;
  const isHeaderVisible = !isKeyboardVisible || height - keyboardHeight >= MIN_HEIGHT_WITH_HEADER;
  return (
    <View style={styles.detail}>
      {isHeaderVisible && (
        <Header title={jobTitle(job)} subtitle={subtitle} onBack={onBack}>
          <IconButton
            label="Copy output"
            icon={Copy}
            iconSize={18}
            onPress={() => copyOutput(job)}
          />
          <IconButton
            label="Share output"
            icon={Share}
            iconSize={18}
            onPress={() => shareOutput(job)}
          />
          <IconButton
            label="Delete job"
            icon={Trash}
            iconSize={18}
            onPress={async () => (await askToDeleteJob(job)) && onDeleted()}
          />
          {lastAction}
        </Header>
      )}
      <JobControls job={job} onShowJob={onShowJob} />
      <JobNotices job={job} onShowJob={onShowJob} />
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.sections}>
        <ExtensionParts part="Section" job={job} />
      </ScrollView>
      <Console job={job} />
      {job.status === 'running' && (
        <JobInput job={job} inView={visible && isScreenFocused && !isOverlayOpen} />
      )}
      {!isKeyboardVisible && <JobFiles job={job} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  detail: { flex: 1, backgroundColor: colors.page },
  // With no sections, the negative margin lays this border over the one above it.
  sections: {
    flexGrow: 0,
    maxHeight: '60%',
    marginTop: -1,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
