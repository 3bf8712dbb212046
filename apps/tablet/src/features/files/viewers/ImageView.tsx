import { toBase64 } from '@exodus/bytes/base64.js';
import Contrast from 'lucide-react-native/icons/contrast';
import Share from 'lucide-react-native/icons/share';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton, Loaded } from '../../../components';
import { formatSize, getServices } from '../../../services';
import { space, themes, useTheme } from '../../../theme';
import { absolutePath } from '../listing';
import { baseName, extensionOf } from '../paths';
import { shareFile } from '../sharing';
import { useFileQuery } from '../use-file-query';
import { existingEntry } from '../writing';
import { FileCard } from './FileCard';
import { ViewerBar } from './ViewerBar';

/** The picture reaches the screen as base64, which takes several times its size in memory. */
const MAX_IMAGE_BYTES = 25 * 1024 * 1024;

/** As a multiple of the size that fits. */
const MAX_ZOOM = 4;

interface ImageViewProps {
  projectId: string;
  path: string;
}

async function loadImage(projectId: string, path: string): Promise<{ size: number; uri?: string }> {
  const { size } = await existingEntry(projectId, path);
  if (size > MAX_IMAGE_BYTES) return { size };
  const bytes = await getServices().files.read(absolutePath(projectId, path));
  const type = extensionOf(path).replace('jpg', 'jpeg');
  return { size, uri: `data:image/${type};base64,${toBase64(bytes)}` };
}

/** A project's picture, kept up to date. It fills its parent, which must have a height. */
export function ImageView({ projectId, path }: ImageViewProps): ReactNode {
  const { mode } = useTheme();
  const query = useFileQuery([projectId, path, 'image'], () => loadImage(projectId, path));
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const [flipped, setFlipped] = useState(false);
  const [brokenUri, setBrokenUri] = useState<string>();
  const backgroundColor = themes[(mode === 'dark') === flipped ? 'light' : 'dark'].colors.page;
  const extent = (side: number): number => Math.max(side - 2 * space.xl, 0) * zoom;

  return (
    <Loaded query={query} failure="Could not open this image">
      {({ size, uri }) =>
        !uri || uri === brokenUri ? (
          <FileCard
            projectId={projectId}
            path={path}
            size={size}
            reason={
              uri
                ? 'This image is damaged, or in a format that this tablet cannot show.'
                : `Images over ${formatSize(MAX_IMAGE_BYTES)} are not shown here.`
            }
          />
        ) : (
          <>
            <View
              style={[styles.frame, { backgroundColor }]}
              onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
            >
              <ScrollView tabIndex={0}>
                <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.mat}>
                  <Image
                    accessible
                    aria-label={baseName(path)}
                    source={{ uri }}
                    resizeMode="contain"
                    style={{ width: extent(frame.width), height: extent(frame.height) }}
                    onError={() => setBrokenUri(uri)}
                  />
                </ScrollView>
              </ScrollView>
            </View>
            <ViewerBar summary={`${extensionOf(path).toUpperCase()} image · ${formatSize(size)}`}>
              <IconButton
                label="Zoom out"
                icon={ZoomOut}
                disabled={zoom === 1}
                onPress={() => setZoom(zoom / 2)}
              />
              <IconButton
                label="Zoom in"
                icon={ZoomIn}
                disabled={zoom === MAX_ZOOM}
                onPress={() => setZoom(zoom * 2)}
              />
              <IconButton
                label="Switch background"
                icon={Contrast}
                onPress={() => setFlipped(!flipped)}
              />
              <IconButton label="Share" icon={Share} onPress={() => shareFile(projectId, path)} />
            </ViewerBar>
          </>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, mat: { padding: space.xl } });
