import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { maxFontScale } from '../theme';
import { MaxFontScaleContext } from './Text';

/** A view that does not scroll with the content. Its text scales less, to leave the content space. */
export function Bar(props: ViewProps): ReactNode {
  return (
    <MaxFontScaleContext value={maxFontScale.bar}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
