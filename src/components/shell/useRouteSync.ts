import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStore } from 'zustand';

import { FORM_SCREENS, LINKABLE, type Screen, SCREENS, TABS } from '@/navigation/screens';

import { useMyna } from '../context';

/** Keeps the router on the core's screen. The stack is the tabs, with at most one page on top. */
export function useRouteSync(): void {
  const { navigation, actions, stores } = useMyna();
  const { screen } = useStore(navigation.store);
  const pathname = usePathname();
  const shown = useRef<Screen | null>(null);

  useEffect(() => {
    if (!screen) return;
    const { path } = SCREENS[screen];
    // If the route moved while the core did not, a link or the browser's history moved it.
    const movedOutside = shown.current === screen && !FORM_SCREENS.includes(screen);
    const linked = movedOutside && LINKABLE.find((other) => SCREENS[other].path === pathname);
    shown.current = path === pathname ? screen : null;
    if (path === pathname) return;
    if (linked) navigation.go(linked);
    else if (TABS.some((tab) => SCREENS[tab].path === pathname)) router.navigate(path);
    else router.dismissTo(path);
  }, [screen, pathname, navigation]);

  // Subscribed afresh on each screen, because Android asks the latest listener first.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      const handled = screen !== 'modes' || stores.question.getState().open !== null;
      if (handled) actions.back.run('');
      return handled;
    });
    return () => listener.remove();
  }, [screen, pathname, actions, stores]);
}
