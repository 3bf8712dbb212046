import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../../components';
import { formatSize, getServices } from '../../../services';
import { space } from '../../../theme';
import { baseName } from '../paths';

/** Android's web view accepts 20 MB of data, after the markup has been base64-encoded twice. */
const MAX_MARKUP_LENGTH = 5 * 1024 * 1024;

const ERROR_TITLE = 'Could not show this image';

export function SvgView({ path, markup }: { path: string; markup: string }): ReactNode {
  const { SvgImage } = getServices();
  const [failedMarkup, setFailedMarkup] = useState<string | null>(null);
  if (markup.length > MAX_MARKUP_LENGTH) {
    const message = `SVG images over ${formatSize(MAX_MARKUP_LENGTH)} are not shown here.`;
    return <ErrorState title={ERROR_TITLE} error={message} />;
  }
  if (markup === failedMarkup) {
    return (
      <ErrorState
        title={ERROR_TITLE}
        error='Check that every tag is closed, and that the svg tag has xmlns="http://www.w3.org/2000/svg".'
        onRetry={() => setFailedMarkup(null)}
      />
    );
  }
  return (
    <View accessible role="img" aria-label={baseName(path)} style={styles.canvas}>
      <SvgImage markup={markup} onError={() => setFailedMarkup(markup)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The default SVG fill is black, so the background is white in both themes.
  canvas: { flex: 1, padding: space.sm, backgroundColor: '#ffffff' },
});
