import type { SvgImageProps } from '@coilpad/contracts';
import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

/** An SVG document in an `img` element runs no scripts, has no links and loads no other resource. */
function createHtml(markup: string): string {
  const uri = `data:image/svg+xml;charset=utf-8;base64,${toBase64(utf8fromStringLoose(markup))}`;
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>img { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain }</style>
<img alt="" src="${uri}" onerror="window.ReactNativeWebView.postMessage('error')">`;
}

/** Uses a web view because react-native-svg throws in native code on Android for invalid path data. */
export function SvgImage({ markup, onError }: SvgImageProps): ReactNode {
  return (
    <WebView
      source={{ html: createHtml(markup) }}
      originWhitelist={['*']}
      contentMode="mobile"
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      autoManageStatusBarEnabled={false}
      bounces={false}
      onMessage={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
