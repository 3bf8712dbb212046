import type { WebPageProps } from '@coilpad/contracts';
import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { fileUrl } from './file-url';
import DeviceExtras from './NativeDeviceExtras';

const PAGES =
  Platform.OS === 'android' ? 'file:///android_asset/pages' : fileUrl(`${MainBundlePath}/pages`);

/** A list, since only the library's iOS half turns a lone name into the list that native code needs. */
const NO_DETECTORS: ['none'] = ['none'];

/** The page itself, and the frames that it fills. iOS may report its path under `/private`. */
function isOwnAddress(url: string, page: string): boolean {
  const [address = ''] = url.split('#');
  return (
    address === 'about:blank' ||
    address === 'about:srcdoc' ||
    (address.startsWith('file:///') && address.endsWith(`/pages/${page}/index.html`))
  );
}

export function WebPage({
  page,
  label,
  backgroundColor,
  ref,
  onMessage,
  onTerminated,
}: WebPageProps): ReactNode {
  const view = useRef<WebView>(null);
  const [generation, setGeneration] = useState(0);

  useImperativeHandle(
    ref,
    () => ({
      post: (message) => view.current?.postMessage(message),
      focus: () => view.current?.requestFocus(),
      terminateRenderer: () => DeviceExtras.terminateWebRenderer(),
    }),
    [],
  );

  // Android cannot use a view whose process has ended, and iOS may reload it without file access.
  function replaceView(): void {
    onTerminated();
    setGeneration((last) => last + 1);
  }

  return (
    <WebView
      key={generation}
      ref={view}
      accessibilityLabel={label}
      source={{ uri: `${PAGES}/${page}/index.html` }}
      style={{ backgroundColor }}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={replaceView}
      onRenderProcessGone={replaceView}
      // An address outside this list would be opened in the system's browser, not refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => isOwnAddress(url, page)}
      onOpenWindow={() => undefined}
      allowingReadAccessToURL={`${PAGES}/${page}/`}
      allowFileAccess={false}
      allowFileAccessFromFileURLs={false}
      allowUniversalAccessFromFileURLs={false}
      mixedContentMode="never"
      mediaCapturePermissionGrantType="deny"
      fraudulentWebsiteWarningEnabled={false}
      // By default iOS turns runs of digits into phone links, and an iPad overrides the viewport.
      dataDetectorTypes={NO_DETECTORS}
      contentMode="mobile"
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      automaticallyAdjustContentInsets={false}
      autoManageStatusBarEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
    />
  );
}
