import { useWindowDimensions } from 'react-native';

/** Points from which there is room for two columns. */
const WIDE_FROM = 768;

export interface WindowLayout {
  width: number;
  height: number;
  wide: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return { width, height, wide: width >= WIDE_FROM };
}
