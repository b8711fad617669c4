import { WIDGET_SIZES, type WidgetName } from '@/core/widgets/sizes';
import type { WidgetFeed } from '@/services/widgets/ports';
import { drawWidget } from '@/widgets/android/drawWidget';

import { TreeView } from './TreeView';

export interface ShelfProps {
  feed: WidgetFeed;
  name: WidgetName;
  mode: 'light' | 'dark';
  fontScale: number;
}

const SIZES = ['smallest', 'usual', 'largest'] as const;

export function AndroidShelf({ feed, name, mode, fontScale }: ShelfProps) {
  return SIZES.map((sizeName) => {
    const size = WIDGET_SIZES[name][sizeName];
    return (
      <div
        key={sizeName}
        data-testid={`${name}-${sizeName}-${mode}`}
        style={{ ...size, flex: 'none' }}
      >
        <TreeView tree={drawWidget(feed, { name, size, fontScale, link: '/today' })[mode]} />
      </div>
    );
  });
}
