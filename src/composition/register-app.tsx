import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from './app-providers';
import { createStores, type Stores } from './create-stores';
import type { Dependencies } from './dependencies';
import { RouterRoot } from './router-root';
import { startStores } from './store-lifecycle';

/** Registers the root view at once, and resolves when the stores have started. */
export async function registerApp(dependencies: Dependencies): Promise<Stores> {
  void preventAutoHideAsync();
  const stores = createStores(dependencies);
  const startPromise = startStores(stores);
  registerRootComponent(() => (
    <AppProviders dependencies={dependencies} stores={stores}>
      <RouterRoot startPromise={startPromise} />
    </AppProviders>
  ));
  await startPromise;
  return stores;
}
