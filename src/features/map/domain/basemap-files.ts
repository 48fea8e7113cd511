/** Where the map library finds the bundled files. */
export interface BasemapFiles {
  /** A `pmtiles://` URL, or null if there is no usable tile archive. */
  readonly tilesUrl: string | null;
  /** A template with `{fontstack}` and `{range}`, or null to draw no labels. */
  readonly glyphsUrl: string | null;
}

/** Prepares the files once. A file that fails is null; it never rejects. */
export type LoadBasemapFiles = () => Promise<BasemapFiles>;

/** The name of the one bundled font stack. */
export const MAP_FONT_STACK = 'labels';
