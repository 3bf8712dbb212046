import { useSyncExternalStore, type ReactNode } from 'react';
import { ErrorState, Skeleton } from '../../../components';
import { baseName, FileViewer } from '../../files';
import { bufferChanges, buffers, textOf } from '../documents/buffers';
import { reopenTab } from '../documents/tabs';
import { selectActiveTab, useTabs, type Tab } from '../documents/tabs-store';

function RenderedText({ projectId, tab }: { projectId: string; tab: Tab }): ReactNode {
  const text = useSyncExternalStore(bufferChanges.subscribe, () => {
    const buffer = buffers.get(tab.id);
    return buffer ? textOf(buffer) : '';
  });
  return <FileViewer projectId={projectId} path={tab.path} text={text} />;
}

/** What the active tab shows when that is not code. */
export function TabCover({ projectId }: { projectId: string }): ReactNode {
  const tab = useTabs(selectActiveTab);
  if (!tab || tab.content === 'unread') return <Skeleton rows={6} rowHeight={14} />;
  if (tab.content === 'text') return <RenderedText projectId={projectId} tab={tab} />;
  if (tab.content === 'other') {
    return (
      <FileViewer
        projectId={projectId}
        path={tab.path}
        encoding={tab.encoding}
        onChooseEncoding={(encoding) => reopenTab(tab.id, encoding)}
      />
    );
  }
  return (
    <ErrorState
      title={`Could not open “${baseName(tab.path)}”`}
      error={tab.content.error}
      onRetry={() => reopenTab(tab.id)}
    />
  );
}
