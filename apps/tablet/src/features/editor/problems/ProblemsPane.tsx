import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { EditorDocumentId, EditorProblem } from '@coilpad/contracts';
import { Button, EmptyState, Header, IconButton, Row, Screen, toast } from '../../../components';
import { space, themedStyles, useTheme } from '../../../theme';
import { baseName } from '../../files';
import { editAt } from '../documents/tabs';
import { useTabs } from '../documents/tabs-store';
import type { EditorPaneProps } from '../editor-tool';
import { askPage } from '../page/connection';
import { usePageStatus } from '../page/page-status';

interface OpenFile {
  doc: EditorDocumentId;
  path: string;
}

function ProblemRow({ doc, path, problem }: OpenFile & { problem: EditorProblem }): ReactNode {
  const styles = useStyles();
  const applyFix = async (): Promise<void> => {
    const applied = await askPage('applyFix', { doc, problem: problem.id });
    if (!applied) toast('That code has changed since it was checked.', 'info');
  };
  return (
    <View style={styles.row}>
      <Row
        label={problem.message.replace(/`([^`]*)`/g, '“$1”')}
        detail={`Line ${problem.line}, column ${problem.column}`}
        leading={<Severity severity={problem.severity} />}
        style={styles.problem}
        onPress={() => editAt(path, problem)}
      />
      {problem.fix !== null && (
        <Button
          label="Fix"
          aria-label={`Fix: ${problem.fix}`}
          variant="plain"
          style={styles.fix}
          onPress={applyFix}
        />
      )}
    </View>
  );
}

function Severity({ severity }: Pick<EditorProblem, 'severity'>): ReactNode {
  const Icon = severity === 'error' ? CircleX : TriangleAlert;
  return <Icon color={useTheme().colors[severity]} size={18} />;
}

function Unchecked(): ReactNode {
  return (
    <EmptyState
      icon={ScanSearch}
      title="Nothing checked yet"
      message="Python, HTML, CSS, JavaScript and JSON files are checked as you type."
    />
  );
}

function ProblemList({ doc, path }: OpenFile): ReactNode {
  const check = usePageStatus((status) => status.checks[doc]);
  const [problems, setProblems] = useState<EditorProblem[]>([]);
  useEffect(() => {
    // A page that dies first checks again when it is back, and so asks again.
    if (check) askPage('problems', { doc }).then(setProblems, () => setProblems([]));
  }, [doc, check]);

  if (!check) return <Unchecked />;
  if (check.errors + check.warnings === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title="No problems"
        message="The last check found no mistakes in this file."
      />
    );
  }
  return (
    <FlashList
      data={problems}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <ProblemRow doc={doc} path={path} problem={item} />}
    />
  );
}

export function ProblemsPane({ activePath, onClose }: EditorPaneProps): ReactNode {
  const doc = useTabs((state) => state.activeId);
  return (
    <Screen>
      <Header title="Problems" subtitle={baseName(activePath ?? '')}>
        <IconButton label="Close Problems" icon={X} onPress={onClose} />
      </Header>
      {doc !== null && activePath ? (
        <ProblemList key={doc} doc={doc} path={activePath} />
      ) : (
        <Unchecked />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  problem: { flex: 1 },
  fix: { marginRight: space.xs },
}));
