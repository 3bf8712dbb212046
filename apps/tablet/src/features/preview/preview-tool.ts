import Eye from 'lucide-react-native/icons/eye';
import { isPaneOpen, showPane, type EditorTool } from '../editor';
import { runCounted } from '../unlock';
import { PreviewPane } from './components/PreviewPane';
import { isPage, pageRequests } from './pages';

const PANE = 'preview';

async function showPreview(path: string): Promise<void> {
  if (isPaneOpen(PANE)) {
    showPane(PANE);
    pageRequests.emit(path);
    return;
  }
  await runCounted('previews', async (count) => {
    await count();
    showPane(PANE);
  });
}

export const previewTool: EditorTool = {
  commands: [
    {
      id: 'preview',
      title: 'Preview',
      icon: Eye,
      shortcut: 'Mod-Shift-v',
      placement: 'toolbar',
      counter: 'previews',
      isAvailable: ({ activePath }) => isPage(activePath),
      run: ({ activePath }) => (isPage(activePath) ? showPreview(activePath) : undefined),
    },
  ],
  pane: { id: PANE, title: 'Preview', width: 'half', Component: PreviewPane },
};
