import { memo, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Scene, Shape } from '@/core/posts/scene.types';

// Typing changes few shapes, if any, and the rest are then not sent to the phone again.
const ShapePath = memo(function ShapePath({ d, colour, weight, transform }: Shape) {
  if (!weight) return <Path d={d} transform={transform} fill={colour} />;
  return (
    <Path
      d={d}
      transform={transform}
      fill="none"
      stroke={colour}
      strokeWidth={weight}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** A post's vector layer. */
export function PostArt({ scene, scale }: { scene: Scene; scale: number }) {
  const { width, height, shapes, photo } = scene;
  const id = `veil${useId().replace(/\W/g, '')}`;
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
    >
      {photo && (
        <>
          <Defs>
            <LinearGradient
              id={id}
              gradientUnits="userSpaceOnUse"
              x1={0}
              x2={0}
              y1={photo.veil.from}
              y2={photo.veil.to}
            >
              {[0, 0.16, 0.5, 0.84, 1].map((share, i) => (
                <Stop
                  key={share}
                  offset={i / 4}
                  stopColor={photo.veil.colour}
                  stopOpacity={share * photo.veil.opacity}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={width} height={height} fill={`url(#${id})`} />
        </>
      )}
      {shapes.map((shape, i) => (
        <ShapePath key={i} {...shape} />
      ))}
    </Svg>
  );
}
