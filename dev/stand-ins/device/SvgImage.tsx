import type { SvgImageProps } from '@coilpad/contracts';
import type { ReactNode } from 'react';

export function SvgImage({ markup, onError }: SvgImageProps): ReactNode {
  return (
    <img
      alt=""
      src={`data:image/svg+xml;charset=utf-8,${encodeURIComponent(markup)}`}
      style={{ flex: '1 1 0', width: '100%', minHeight: 0, objectFit: 'contain' }}
      onError={onError}
    />
  );
}
