import type { Mark } from '@coilpad/contracts';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { countOf } from '../../../services';
import { fonts } from '../../../theme';
import { limitForDisplay } from './display-limits';
import type { Chunk, Picture, Sprite } from './drawing';
import { boundedElements, exactElements, type TextElement } from './elements';
import { viewBoxOf } from './frame';
import { transformOf } from './svg-file';

/**
 * Marks in one `Svg`. A tablet repaints a whole `Svg` when anything in it changes, so a picture is
 * a stack of them, and only the top one is painted as the turtle goes on.
 */
const LAYER_MARKS = 16_000;

/** Marks from the bottom of a picture whose colours are never rounded. */
const EXACT_MARKS = 2000;

interface Layer {
  chunks: Chunk[];
  /** How many of its first chunks are drawn exactly. */
  exactChunks: number;
}

function layersOf(chunks: Chunk[]): Layer[] {
  const layers: Layer[] = [];
  let below = 0;
  for (const chunk of chunks) {
    const layer = (layers[Math.floor(below / LAYER_MARKS)] ??= { chunks: [], exactChunks: 0 });
    layer.chunks.push(chunk);
    if (below < EXACT_MARKS) layer.exactChunks++;
    below += chunk.marks.length;
  }
  return layers;
}

function fontOf({ monospace, bold, italic }: TextElement): string {
  if (monospace) return bold ? fonts.monoBold : fonts.mono;
  if (bold) return fonts.bold;
  return italic ? fonts.italic : fonts.regular;
}

const Marks = memo(function Marks({ marks, exact }: { marks: Mark[]; exact: boolean }): ReactNode {
  return (exact ? exactElements(marks) : boundedElements(marks)).map((element, index) =>
    element.kind === 'path' ? (
      <Path
        key={index}
        d={element.d}
        stroke={element.stroke}
        strokeWidth={element.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill={element.fill}
        fillRule="evenodd"
      />
    ) : (
      <SvgText
        key={index}
        x={element.x}
        y={element.y}
        fill={element.fill}
        fontSize={element.size}
        fontFamily={fontOf(element)}
        textAnchor={element.anchor}
      >
        {element.text}
      </SvgText>
    ),
  );
});

function Sheet({ viewBox, children }: { viewBox: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.sheet}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

const LayerView = memo(
  function LayerView({ chunks, exactChunks, viewBox }: Layer & { viewBox: string }): ReactNode {
    return (
      <Sheet viewBox={viewBox}>
        {chunks.map(({ index, marks }, indexInLayer) => (
          <Marks key={index} marks={marks} exact={indexInLayer < exactChunks} />
        ))}
      </Sheet>
    );
  },
  (before, after) =>
    before.viewBox === after.viewBox &&
    before.chunks.length === after.chunks.length &&
    before.chunks.every((chunk, indexInLayer) => chunk === after.chunks[indexInLayer]),
);

const SpriteView = memo(function SpriteView({ sprite }: { sprite: Sprite }): ReactNode {
  return (
    <G transform={transformOf(sprite)}>
      <Marks marks={sprite.polygons} exact />
    </G>
  );
});

export function PictureView({ picture, height }: { picture: Picture; height: number }): ReactNode {
  const viewBox = viewBoxOf(picture.frame);
  const { chunks, sprites } = limitForDisplay(picture);
  return (
    <View
      accessible
      role="img"
      aria-label={`Turtle picture, ${countOf(picture.markCount, 'mark')}`}
      style={[styles.picture, { height, backgroundColor: picture.background }]}
    >
      {layersOf(chunks).map((layer, index) => (
        <LayerView key={index} {...layer} viewBox={viewBox} />
      ))}
      <Sheet viewBox={viewBox}>
        {sprites.map((sprite) => (
          <SpriteView key={sprite.turtle} sprite={sprite} />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden' },
  sheet: {
    ...StyleSheet.absoluteFill,
    // Or a touch is tested against every path.
    pointerEvents: 'none',
    // Makes a browser keep each sheet's pixels apart, as a tablet does.
    backfaceVisibility: 'hidden',
  },
});
