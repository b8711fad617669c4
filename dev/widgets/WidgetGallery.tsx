import type { CSSProperties } from 'react';

import { ServicesContext } from '@/context/ServicesContext';
import { WIDGET_NAMES } from '@/core/widgets/sizes';
import { useLaunch } from '@/hooks/useLaunch';
import { useWatched } from '@/hooks/useStored';

import type { createStandIns } from '../standIns';
import { AndroidShelf } from './AndroidShelf';
import { IosShelf } from './IosShelf';

interface Props {
  services: ReturnType<typeof createStandIns>;
}

const MODES = ['light', 'dark'] as const;
const WALLPAPERS = { light: '#B7C9D6', dark: '#39465A' };
const SHELF: CSSProperties = { display: 'flex', flexWrap: 'wrap', gap: 16, padding: 16 };

function Shelves({ services }: Props) {
  const ready = useLaunch();
  const feed = useWatched(services.homeScreen.shown);
  const iosLayout = useWatched(services.homeScreen.iosLayout);
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale')) || 1;
  if (!ready || !feed) return null;

  return (
    <main style={{ overflow: 'auto', width: '100%' }}>
      {MODES.flatMap((mode) =>
        WIDGET_NAMES.map((name) => (
          <section key={mode + name} style={{ ...SHELF, background: WALLPAPERS[mode] }}>
            {iosLayout ? (
              <IosShelf text={iosLayout} {...{ feed, name, mode, fontScale }} />
            ) : (
              <AndroidShelf {...{ feed, name, mode, fontScale }} />
            )}
          </section>
        ))
      )}
    </main>
  );
}

/** One system's widgets at several sizes, on a light phone and a dark one. */
export function WidgetGallery({ services }: Props) {
  return (
    <ServicesContext value={services}>
      <Shelves services={services} />
    </ServicesContext>
  );
}
