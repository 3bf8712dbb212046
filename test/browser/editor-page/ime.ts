import type { Page } from '@playwright/test';

/** With this user agent CodeMirror takes input from an EditContext, as in Android's WebView. */
export const ANDROID_USER_AGENT =
  'Mozilla/5.0 (Linux; Android 14) AppleWebKit/537.36 Chrome/140.0.0.0 Safari/537.36';

/** Sends composition events as an input method does. Android's keyboards compose every word. */
export async function connectIme(page: Page) {
  const session = await page.context().newCDPSession(page);
  return {
    /** Sets the uncommitted text to each of `texts` in turn. */
    async compose(...texts: string[]) {
      for (const text of texts) {
        await session.send('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
        });
      }
    },
    commit: (text: string) => session.send('Input.insertText', { text }),
  };
}
