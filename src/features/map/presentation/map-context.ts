import type { ComponentType } from 'react';

import { createRequiredContext } from '@/core/react/create-required-context';

import type { LoadBasemapFiles } from '../domain/basemap-files';
import type { MapRendererProps } from './map-renderer';

export interface MapServices {
  readonly MapRenderer: ComponentType<MapRendererProps>;
  readonly loadBasemapFiles: LoadBasemapFiles;
}

export const [MapContext, useMapServices] =
  createRequiredContext<MapServices>('MapContext');
