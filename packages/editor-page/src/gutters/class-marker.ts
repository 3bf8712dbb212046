import { GutterMarker } from '@codemirror/view';

/** A gutter marker that is drawn by its class alone. */
export class ClassMarker extends GutterMarker {
  constructor(override readonly elementClass: string) {
    super();
  }
}
