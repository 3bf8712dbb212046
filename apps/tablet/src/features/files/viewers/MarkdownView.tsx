import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { column, EmptyState, Markdown, Notice } from '../../../components';
import { countOf } from '../../../services';
import { space } from '../../../theme';

/** Every block is drawn at once, so a longer document would hold up the screen. */
const MAX_RENDERED_CHARACTERS = 100_000;

export function MarkdownView({ text }: { text: string }): ReactNode {
  if (text.trim() === '') {
    return (
      <EmptyState
        icon={FileText}
        title="Nothing to show yet"
        message="Edit this file as text, and it appears here formatted."
      />
    );
  }
  return (
    <>
      {text.length > MAX_RENDERED_CHARACTERS && (
        <Notice
          strip
          message={`Showing the first ${countOf(MAX_RENDERED_CHARACTERS, 'character')}. The text view has all of it.`}
        />
      )}
      <ScrollView tabIndex={0} contentContainerStyle={[column, styles.page]}>
        <Markdown>{text.slice(0, MAX_RENDERED_CHARACTERS)}</Markdown>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ page: { paddingTop: space.sm, paddingBottom: space.huge } });
