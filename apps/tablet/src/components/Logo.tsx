import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import logo from '../../assets/logo.json';

/** The app's mark: a coil that ends at a cursor. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={logo.ground} />
      <Path
        d={logo.path}
        fill="none"
        stroke={logo.ink}
        strokeWidth={logo.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
