import Sparkles from 'lucide-react-native/icons/sparkles';
import { type EditorTool, showPane } from '../editor';
import { AiPane } from './panel/AiPane';

export const PANE_ID = 'ai';

export const aiTool: EditorTool = {
  commands: [
    {
      id: 'ai',
      title: 'AI',
      icon: Sparkles,
      placement: 'toolbar',
      counter: 'aiSessions',
      run: () => showPane(PANE_ID),
    },
  ],
  pane: { id: PANE_ID, title: 'AI', width: 380, Component: AiPane },
};
