import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { CoreContext } from '@/core/core-context';
import { LanguageContext } from '@/core/i18n/use-messages';
import { createRequiredContext } from '@/core/react/create-required-context';
import { ThemeProvider } from '@/core/theme/theme';
import { ArrivalsContext } from '@/features/arrivals/presentation/arrivals-context';
import { CatalogContext } from '@/features/catalog/presentation/catalog-context';
import { JourneysContext } from '@/features/journeys/presentation/journeys-context';
import { LocationContext } from '@/features/location/presentation/location-context';
import { MapContext } from '@/features/map/presentation/map-context';
import { RideContext } from '@/features/ride/presentation/ride-context';
import { RoutesContext } from '@/features/routes/presentation/routes-context';
import { SettingsContext } from '@/features/settings/presentation/settings-context';

import type { Stores } from './create-stores';
import type { Dependencies } from './dependencies';

const [StoresContext, useStores] =
  createRequiredContext<Stores>('StoresContext');

export { useStores };

interface AppProvidersProps {
  readonly dependencies: Dependencies;
  readonly stores: Stores;
  readonly children: ReactNode;
}

/** Fills each feature's context, whose type exposes only that feature's part. */
export function AppProviders({
  dependencies,
  stores,
  children,
}: AppProvidersProps): ReactNode {
  const language = useStore(stores.settingsStore, (state) => state.language);
  const services = useMemo(
    () => ({ ...dependencies, ...stores }),
    [dependencies, stores]
  );
  return (
    <StoresContext value={stores}>
      <CoreContext value={services}>
        <SettingsContext value={services}>
          <LocationContext value={services}>
            <CatalogContext value={services}>
              <ArrivalsContext value={services}>
                <MapContext value={dependencies.map}>
                  <JourneysContext value={services}>
                    <RoutesContext value={services}>
                      <RideContext value={services}>
                        <LanguageContext value={language}>
                          <ThemeProvider>{children}</ThemeProvider>
                        </LanguageContext>
                      </RideContext>
                    </RoutesContext>
                  </JourneysContext>
                </MapContext>
              </ArrivalsContext>
            </CatalogContext>
          </LocationContext>
        </SettingsContext>
      </CoreContext>
    </StoresContext>
  );
}
