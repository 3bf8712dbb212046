import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import { ErrorState, Skeleton } from '../../../components';
import { formatSize } from '../../../services';
import { space } from '../../../theme';
import { readTextFile, useFileQuery } from '../../files';

/** Each element becomes a native view, so a larger drawing would freeze the app. */
const MOST_BYTES = 512 * 1024;

async function loadSvg(projectId: string, path: string): Promise<JsxAST> {
  const file = await readTextFile(projectId, path);
  if (file.size > MOST_BYTES) {
    throw new Error(`SVG images over ${formatSize(MOST_BYTES)} are not shown here.`);
  }
  // Showing a job must not fetch anything.
  if (file.kind === 'text' && /href\s*=(?!\s*["']?(?:#|data:))/i.test(file.text)) {
    throw new Error('It refers to other files or to the web.');
  }
  const image = file.kind === 'text' ? parse(file.text) : null;
  if (image?.tag !== 'svg') throw new Error('The file does not hold an SVG image.');
  return image;
}

export function SvgImage({ projectId, path }: { projectId: string; path: string }): ReactNode {
  const { data, error } = useFileQuery([projectId, path, 'svg'], () => loadSvg(projectId, path));
  if (error) return <ErrorState title="Could not show this image" error={error} />;
  if (!data) return <Skeleton rows={1} />;
  const side = (name: string, usual: number): number => parseFloat(`${data.props[name]}`) || usual;
  const viewBox = data.props.viewBox ?? `0 0 ${side('width', 300)} ${side('height', 150)}`;
  return (
    <View accessible role="img" aria-label={path} style={styles.paper}>
      <SvgAst ast={data} override={{ width: '100%', height: '100%', viewBox: `${viewBox}` }} />
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG draws in black unless it says otherwise.
  paper: { flex: 1, padding: space.sm, backgroundColor: '#ffffff' },
});
