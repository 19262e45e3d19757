import { notifyManager, QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { FONT_ASSETS } from '@/constants/fonts';
import type { AppServices } from '@/context/servicesContext';
import type { Services } from '@/services/services';
import { startDraftPersistence } from '@/stores/draftPersistence';
import { setDraft } from '@/stores/draftStore';
import { useSettingsStore } from '@/stores/settingsStore';

import { getStudentsQuery } from './queries';

export type Startup =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; services: AppServices; queryClient: QueryClient };

// The default scheduler is a timer, which can delay a query's result by a frame.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

async function openApp(services: Services): Promise<Startup> {
  // Neither failure prevents work: text falls back to the system font, and iOS purges the cache.
  const fontsLoaded = loadAsync(FONT_ASSETS).catch(() => undefined);
  services.files.deleteTemporaryFiles().catch(() => undefined);
  try {
    const storage = await services.openStorage();
    const isExcludedFromBackup = await services.excludeStorageFromBackup();
    useSettingsStore.setState(await storage.repository.getSettings());
    setDraft(await storage.repository.getDraft());
    services.applyTheme(useSettingsStore.getState().theme);
    await fontsLoaded;
    // Data changes only through this app, which refreshes the queries after each write.
    const queryClient = new QueryClient({
      defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity } },
    });
    // The first screen renders behind the splash screen while the students load.
    void queryClient.prefetchQuery(getStudentsQuery(storage.repository)).then(hideSplashScreen);
    return {
      status: 'ready',
      services: { ...services, ...storage, isExcludedFromBackup },
      queryClient,
    };
  } catch (error) {
    await fontsLoaded;
    hideSplashScreen();
    return { status: 'failed', error };
  }
}

/** Opens the storage behind the splash screen, then runs the app-wide subscriptions. */
export function useStartup(services: Services): { startup: Startup; retry(): void } {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    if (startup.status === 'loading') void openApp(services).then(setStartup);
  }, [services, startup.status]);

  useEffect(() => {
    if (startup.status !== 'ready') return;
    const stopDraftPersistence = startDraftPersistence(startup.services.repository);
    const unsubscribeFromSettings = useSettingsStore.subscribe(({ theme }, previous) => {
      if (theme !== previous.theme) startup.services.applyTheme(theme);
    });
    // Results that depend on the date, such as Last Month, go out of date in the background.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void startup.queryClient.invalidateQueries();
    });
    return () => {
      stopDraftPersistence();
      unsubscribeFromSettings();
      appStateSubscription.remove();
      startup.queryClient.clear();
    };
  }, [startup]);

  return { startup, retry: () => setStartup({ status: 'loading' }) };
}
