import type { ReactNode } from 'react';
import { Button } from '../../../components';
import { CountedButton } from '../../unlock';
import { canRun, runCommand } from '../commands/command-lists';
import type { EditorCommand, EditorContext } from '../editor-tool';

interface ToolButtonProps {
  command: EditorCommand;
  context: EditorContext;
}

export function ToolButton({ command, context }: ToolButtonProps): ReactNode {
  const props = {
    label: command.title,
    icon: command.icon,
    variant: 'plain',
    disabled: !canRun(command, context),
    onPress: () => runCommand(command),
  } as const;
  return command.counter ? (
    <CountedButton counter={command.counter} {...props} />
  ) : (
    <Button {...props} />
  );
}
