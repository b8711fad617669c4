import type { CSSProperties } from 'react';

import { ServicesContext } from '@/context/ServicesContext';
import { WIDGET_NAMES, WIDGET_SIZES } from '@/core/widgets/sizes';
import { useLaunch } from '@/hooks/useLaunch';
import { useWatched } from '@/hooks/useStored';
import { drawWidget } from '@/widgets/android/drawWidget';

import type { createStandIns } from '../standIns';
import { TreeView } from './TreeView';

interface Props {
  services: ReturnType<typeof createStandIns>;
}

const MODES = ['light', 'dark'] as const;
const SIZES = ['smallest', 'usual', 'largest'] as const;
const WALLPAPERS = { light: '#B7C9D6', dark: '#39465A' };
const SHELF: CSSProperties = { display: 'flex', flexWrap: 'wrap', gap: 16, padding: 16 };

function Shelves({ services }: Props) {
  const ready = useLaunch();
  const feed = useWatched(services.homeScreen.shown);
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale')) || 1;
  if (!ready || !feed) return null;

  return (
    <main style={{ overflow: 'auto', width: '100%' }}>
      {MODES.flatMap((mode) =>
        WIDGET_NAMES.map((name) => (
          <section key={mode + name} style={{ ...SHELF, background: WALLPAPERS[mode] }}>
            {SIZES.map((sizeName) => {
              const size = WIDGET_SIZES[name][sizeName];
              return (
                <div
                  key={sizeName}
                  data-testid={`${name}-${sizeName}-${mode}`}
                  style={{ ...size, flex: 'none' }}
                >
                  <TreeView
                    tree={drawWidget(feed, { name, size, fontScale, link: '/today' })[mode]}
                  />
                </div>
              );
            })}
          </section>
        ))
      )}
    </main>
  );
}

/** Android's widgets at three sizes, on a light phone and a dark one. */
export function WidgetGallery({ services }: Props) {
  return (
    <ServicesContext value={services}>
      <Shelves services={services} />
    </ServicesContext>
  );
}
