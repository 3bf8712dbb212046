import '../../../test/fakes/native-modules';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { SvgImage } from './SvgImage';

test('markup reaches the web view only as base64 image data', () => {
  const markup = '"><script>alert("é")</script>';
  render(<SvgImage markup={markup} onError={jest.fn()} />);
  const { html } = screen.UNSAFE_getByType(WebView).props.source;
  expect(html).toContain(`;base64,${Buffer.from(markup).toString('base64')}"`);
  expect(html).not.toContain('<script>');
});

test.each(['message', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'the %s event calls onError',
  (eventName) => {
    const onError = jest.fn();
    render(<SvgImage markup="<svg" onError={onError} />);
    fireEvent(screen.UNSAFE_getByType(WebView), eventName);
    expect(onError).toHaveBeenCalledTimes(1);
  },
);
