import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/react/create-required-context';

import type { Catalog } from '../domain/catalog';
import type { CatalogState, CatalogStore } from './catalog-store';

const [CatalogContext, useCatalogContext] = createRequiredContext<{
  readonly catalogStore: CatalogStore;
}>('CatalogContext');

export { CatalogContext };

export function useCatalogStore<T>(selector: (state: CatalogState) => T): T {
  return useStore(useCatalogContext().catalogStore, selector);
}

export function useCatalog(): Catalog {
  return useCatalogStore((state) => state.catalog);
}
