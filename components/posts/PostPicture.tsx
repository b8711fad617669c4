import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';

import { POST_WIDTH, PostFonts } from '@/constants/posts/Picture';
import { useServices } from '@/context/ServicesContext';
import type { Line, PlacedPicture, Scene } from '@/core/posts/scene.types';
import { usePostFonts } from '@/hooks/usePostFonts';

import { PostArt } from './PostArt';

// A line's box is far larger than its text, so no platform wraps it or trims an accent.
const LINE_BOX = { width: 2 * POST_WIDTH, ems: 2 };
const BEFORE_ANCHOR = { left: 0, center: 0.5, right: 1 };

function TextLine({ line, scale }: { line: Line; scale: number }) {
  const { text, font, size, colour, align, x, y, tracking = 0 } = line;
  const height = size * LINE_BOX.ems;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.layer,
        {
          left: (x - LINE_BOX.width * BEFORE_ANCHOR[align]) * scale,
          top: (y - height / 2) * scale,
          width: LINE_BOX.width * scale,
          maxWidth: LINE_BOX.width * scale,
          lineHeight: height * scale,
          fontSize: size * scale,
          letterSpacing: tracking * size * scale,
          fontFamily: PostFonts[font],
          color: colour,
          textAlign: align,
        },
      ]}
    >
      {text}
    </Text>
  );
}

interface Props {
  scene: Scene;
  /** In points. */
  width: number;
  /** Called with the name of each kept picture as it appears. */
  onPictureShown?(name: string): void;
}

/** Draws a post at any width. The preview, the tiles and the shared file all come from it. */
export function PostPicture({ scene, width, onPictureShown }: Props) {
  const { pictures } = useServices();
  const hasFonts = usePostFonts();
  const scale = width / scene.width;

  const picture = (placed: PlacedPicture | null) =>
    placed && (
      <Image
        alt=""
        accessibilityIgnoresInvertColors
        source={pictures.uriOf(placed.name)}
        contentFit="fill"
        cachePolicy="memory"
        onDisplay={() => onPictureShown?.(placed.name)}
        style={[
          styles.layer,
          {
            left: placed.x * scale,
            top: placed.y * scale,
            width: placed.width * scale,
            height: placed.height * scale,
          },
        ]}
      />
    );

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width, height: scene.height * scale, backgroundColor: scene.ground, direction: 'ltr' },
      ]}
    >
      {picture(scene.photo)}
      <View style={StyleSheet.absoluteFill}>
        <PostArt scene={scene} scale={scale} />
      </View>
      {picture(scene.logo)}
      {hasFonts && scene.lines.map((line, i) => <TextLine key={i} line={line} scale={scale} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute' },
});
