import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { installTestServices } from '../../../../../test/fakes/services';
import { Markdown } from './Markdown';

/** Renders a link, presses it, and returns every URL that was passed to the system. */
function pressLink(label: string, url: string) {
  const openLink = jest.spyOn(installTestServices().device, 'openLink');
  const openURL = jest.mocked(Linking.openURL).mockClear();
  render(<Markdown>{`[${label}](${url})`}</Markdown>);
  fireEvent.press(screen.getByText(/caption/));
  return [...openLink.mock.calls, ...openURL.mock.calls].flat();
}

describe.each([
  ['text', 'caption'],
  ['an image', '![caption](chart.png)'],
  ['a line break', 'caption  \nsecond line'],
])('a link that contains %s', (_description, label) => {
  test('opens an https URL', () => {
    expect(pressLink(label, 'https://example.com/')).toEqual(['https://example.com/']);
  });

  test('does not open the URL scheme of another app', () => {
    expect(pressLink(label, 'otherapp://run')).toEqual([]);
  });
});
