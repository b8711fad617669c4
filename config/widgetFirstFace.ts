import { join } from 'node:path';
import { runInNewContext } from 'node:vm';

import { transformFileSync } from '@babel/core';

import type { WidgetName } from '../core/widgets/sizes';
import { lazy } from '../utils/memoize';
import { firstFace, sharedProps, type FaceProps } from '../widgets/ios/faceProps';

/** The text that the app's own build makes of the iOS layout. */
export const layoutText = lazy((): string => {
  const cwd = join(__dirname, '..');
  const caller = { name: 'metro', platform: 'ios', isDev: false };
  const built = transformFileSync(join(cwd, 'widgets/ios/FaceLayout.tsx'), { cwd, caller });
  const exports: { FaceLayout?: unknown } = {};
  runInNewContext(built?.code ?? '', { exports, require: () => ({}) });
  if (typeof exports.FaceLayout !== 'string') {
    throw new Error("Babel did not turn FaceLayout into text. Has it lost its 'widget' directive?");
  }
  return exports.FaceLayout;
});

/** What FaceProvider.swift draws until the app has run. */
export function bundledFace(name: WidgetName, link: string): { layout: string; props: FaceProps } {
  return { layout: layoutText(), props: { ...sharedProps('system', link), face: firstFace(name) } };
}
