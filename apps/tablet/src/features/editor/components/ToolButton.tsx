import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../../components';
import { CountedButton, useRemaining, type Counter } from '../../unlock';
import { canRun, runCommand } from '../commands/command-lists';
import type { EditorCommand, EditorContext } from '../editor-tool';

function CountedTool({
  compact,
  ...props
}: ButtonProps & { counter: Counter; compact: boolean }): ReactNode {
  const stacked = useRemaining(props.counter) !== null && compact;
  return <CountedButton {...props} {...(stacked && { icon: undefined, style: styles.stacked })} />;
}

interface ToolButtonProps {
  command: EditorCommand;
  context: EditorContext;
  compact: boolean;
}

export function ToolButton({ command, context, compact }: ToolButtonProps): ReactNode {
  const { title, icon, counter } = command;
  const props: ButtonProps = {
    label: title,
    icon,
    variant: 'plain',
    disabled: !canRun(command, context),
    onPress: () => runCommand(command),
  };
  return counter ? (
    <CountedTool counter={counter} compact={compact} {...props} />
  ) : (
    <Button {...props} />
  );
}

const styles = StyleSheet.create({ stacked: { flexDirection: 'column', gap: 0 } });
