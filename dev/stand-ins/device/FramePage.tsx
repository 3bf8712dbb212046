import type { WebPageProps } from '@coilpad/contracts';
import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from 'react';

/**
 * An iframe in place of the web view. The dev server gives its page a `ReactNativeWebView` that
 * raises `page-message` on the element. Raising `page-terminated` on it acts out a crash.
 */
export function FramePage({
  page,
  label,
  backgroundColor,
  ref,
  onMessage,
  onTerminated,
}: WebPageProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      // A real bridge never delivers during the call that sends.
      post: (data) =>
        queueMicrotask(() =>
          frame.current?.contentWindow?.dispatchEvent(new MessageEvent('message', { data })),
        ),
      focus: () => frame.current?.focus(),
    }),
    [],
  );

  const receive = useEffectEvent((event: Event) =>
    onMessage((event as CustomEvent<string>).detail),
  );
  const terminate = useEffectEvent(() => {
    onTerminated();
    frame.current?.contentWindow?.location.reload();
  });

  useLayoutEffect(() => {
    const stop = new AbortController();
    const { signal } = stop;
    frame.current?.addEventListener(
      'page-message',
      (event) => queueMicrotask(() => receive(event)),
      { signal },
    );
    frame.current?.addEventListener('page-terminated', () => terminate(), { signal });
    return () => stop.abort();
  }, []);

  return (
    <iframe
      ref={frame}
      title={label}
      src={`/pages/${page}/index.html`}
      allow="autoplay *"
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, backgroundColor }}
    />
  );
}
