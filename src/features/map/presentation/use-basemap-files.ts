import { useEffect, useState } from 'react';

import type { BasemapFiles } from '../domain/basemap-files';
import { useMapServices } from './map-context';

/** Returns the bundled map files, or null while they are being prepared. */
export function useBasemapFiles(): BasemapFiles | null {
  const { loadBasemapFiles } = useMapServices();
  const [files, setFiles] = useState<BasemapFiles | null>(null);
  useEffect(() => {
    void loadBasemapFiles().then(setFiles);
  }, [loadBasemapFiles]);
  return files;
}
