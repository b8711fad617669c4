import type { ReactNode } from 'react';
import { jsx, jsxs } from 'react/jsx-runtime';

import { firstFace, sharedProps } from '@/widgets/ios/faceProps';

import type { ShelfProps } from './AndroidShelf';
import { swiftUi } from './swiftUi';

/** In points, on the smallest iPhone and on the largest. */
const PLACES = [
  { id: 'smallest', width: 141, height: 141 },
  { id: 'small', width: 170, height: 170 },
  { id: 'medium', width: 292, height: 141 },
  { id: 'largest', width: 364, height: 170 },
  { id: 'neverOpened', width: 141, height: 141 },
];

/** As in the extension, the layout is text that finds its views and modifiers in scope. */
function layoutFrom(
  text: string,
  fontScale: number
): (props: object, environment: object) => ReactNode {
  const scope = { ...swiftUi(fontScale), _jsx: jsx, _jsxs: jsxs };
  return new Function(...Object.keys(scope), `return ${text}`)(...Object.values(scope));
}

export function IosShelf({ feed, name, mode, fontScale, text }: ShelfProps & { text: string }) {
  const layout = layoutFrom(text, fontScale);
  return PLACES.map(({ id, ...size }) => {
    const face = id === 'neverOpened' ? firstFace(name) : feed.faceOn(name, feed.today);
    const widgetFamily = size.width === size.height ? 'systemSmall' : 'systemMedium';
    return (
      <div key={id} data-testid={`${name}-${id}-${mode}`} style={{ ...size, flex: 'none' }}>
        {layout(
          { ...sharedProps(feed.theme, '/today'), face },
          { widgetFamily, colorScheme: mode, widgetContentMargins: {} }
        )}
      </div>
    );
  });
}
