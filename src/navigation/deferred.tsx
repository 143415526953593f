import { useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import { Setback } from '@/components/kit/Setback';
import { numberFonts } from '@/device/fontFiles';
import { loadFaces } from '@/device/fonts';
import type { ScreenProps } from '@/types/routes';
import type * as Later from './laterScreens';

type LaterRoute = Later.LaterRoute;
type Screens = typeof Later.laterScreens;

const useLater = create<{ screens?: Screens; failed: boolean }>(() => ({ failed: false }));

/**
 * The app's only dynamic import. On the web it is a second file; a second dynamic import would make Metro
 * hoist all that the two share into the files that start-up loads.
 */
export async function loadLaterScreens(): Promise<typeof Later | undefined> {
  const [later] = await Promise.all([
    import('./laterScreens').catch(() => undefined),
    loadFaces(numberFonts),
  ]);
  useLater.setState({ screens: later?.laterScreens, failed: !later });
  return later;
}

function Waiting(): ReactElement | null {
  const failed = useLater((state) => state.failed);
  useEffect(() => void loadLaterScreens(), []);
  if (!failed) return null;
  return (
    <Setback
      title="This screen did not load"
      text="Part of the app is missing."
      action="Retry"
      onAction={loadLaterScreens}
    />
  );
}

/** A screen whose code runs on first use. React.lazy would hold it back for 300 ms behind its fallback. */
export function deferred<Name extends LaterRoute>(name: Name): ComponentType<ScreenProps<Name>> {
  let Screen: ComponentType<ScreenProps<Name>> | undefined;
  const resolve = (screens: Screens): ComponentType<ScreenProps<Name>> => (Screen ??= screens[name]());
  return function Deferred(props: ScreenProps<Name>): ReactElement {
    const Loaded = useLater(({ screens }) => screens && resolve(screens));
    return Loaded ? <Loaded {...props} /> : <Waiting />;
  };
}
