import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { SECOND_MS } from '@/constants/Durations';
import { POST_WIDTH } from '@/constants/posts/Picture';
import type { Scene } from '@/core/posts/scene.types';
import { usePostFonts } from '@/hooks/usePostFonts';

import { PostPicture } from './PostPicture';

const PATIENCE_MS = 10 * SECOND_MS;

export interface Exposure {
  scene: Scene;
  onDrawn(view: View): void;
  onGiveUp(): void;
}

/** Draws a post off the screen, one screen pixel to each of the file's, and says when all is there. */
export function Darkroom({ scene, onDrawn, onGiveUp }: Exposure) {
  const view = useRef<View>(null);
  const hasFonts = usePostFonts();
  const [isLaidOut, setLaidOut] = useState(false);
  const [shown, setShown] = useState<readonly string[]>([]);
  const isWhole =
    hasFonts &&
    isLaidOut &&
    [scene.photo, scene.logo].every((picture) => !picture || shown.includes(picture.name));
  const report = useEffectEvent(() =>
    isWhole && view.current ? onDrawn(view.current) : onGiveUp()
  );

  useEffect(() => {
    if (isWhole) {
      const frame = requestAnimationFrame(() => report());
      return () => cancelAnimationFrame(frame);
    }
    const timer = setTimeout(() => report(), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isWhole]);

  // Whole points, so that rounding can add a pixel, which is trimmed, but never lose one.
  const density = PixelRatio.get();
  const sheet = {
    width: Math.ceil(scene.width / density),
    height: Math.ceil(scene.height / density),
    backgroundColor: scene.ground,
  };
  return (
    <View
      ref={view}
      collapsable={false}
      onLayout={() => setLaidOut(true)}
      style={[styles.offScreen, sheet]}
    >
      <PostPicture
        scene={scene}
        width={scene.width / density}
        onPictureShown={(name) => setShown((names) => [...names, name])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -2 * POST_WIDTH },
});
