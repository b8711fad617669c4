import { Circle, HStack, Spacer, Text, UnevenRoundedRectangle, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  rotationEffect,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetFace } from '@/core/widgets/faces';

import type { inksFor } from '../inks';

/** Empty while iOS draws its placeholder. */
interface Props {
  face?: WidgetFace;
  inks?: ReturnType<typeof inksFor>;
  link?: string;
}

/**
 * The build turns this into text, which the widget extension runs by itself. It can use only its
 * arguments and @expo/ui: no constant of ours, and no syntax that needs a Babel helper.
 */
export function FaceLayout(props: Props, environment: WidgetEnvironment) {
  'widget';
  const face = props.face;
  if (!face || !props.inks || !props.link) {
    return (
      <Spacer
        modifiers={[containerBackground({ type: 'material', material: 'regular' }, 'widget')]}
      />
    );
  }

  const inks = environment.colorScheme === 'dark' ? props.inks.dark : props.inks.light;
  const small = environment.widgetFamily === 'systemSmall';

  const words = (text: string, size: number, color: string, lines: number) =>
    text ? (
      <Text
        key={text}
        modifiers={[
          font({ size, weight: size > 20 ? 'heavy' : 'semibold' }),
          foregroundStyle(color),
          lineLimit(lines),
          minimumScaleFactor(0.75),
        ]}
      >
        {text}
      </Text>
    ) : null;

  // Clockwise from the top left, before the square is turned. The sharp corner faces the centre.
  const petal = (place: number) => (
    <UnevenRoundedRectangle
      topLeadingRadius={5}
      topTrailingRadius={5}
      bottomLeadingRadius={5}
      modifiers={[
        foregroundStyle(face.petals[place] ? inks.petal : inks.unlitPetal),
        frame({ width: 10, height: 10 }),
        rotationEffect(90 * place),
      ]}
    />
  );

  return (
    <VStack
      alignment="leading"
      spacing={3}
      modifiers={[
        padding({ all: 14 }),
        background({
          type: 'linearGradient',
          colors: [inks.washFrom, inks.washTo],
          startPoint: { x: 0, y: 0 },
          endPoint: { x: 1, y: 1 },
        }),
        // Margins and container backgrounds both came with iOS 17.
        environment.widgetContentMargins
          ? containerBackground(inks.card, 'widget')
          : background(inks.card),
        accessibilityElement('ignore'),
        accessibilityLabel(face.spokenLabel),
        widgetURL(props.link),
      ]}
    >
      <HStack spacing={0}>
        <VStack alignment="leading" spacing={0}>
          {words(face.eyebrow.toUpperCase(), 11, inks.accent, 1)}
          {words(small ? face.shortHeadline : face.headline, face.title ? 28 : 24, inks.text, 1)}
        </VStack>
        <Spacer minLength={0} />
        {!small || face.market ? (
          <VStack spacing={4}>
            <VStack spacing={2} modifiers={[rotationEffect(45)]}>
              <HStack spacing={2}>
                {petal(0)}
                {petal(1)}
              </HStack>
              <HStack spacing={2}>
                {petal(3)}
                {petal(2)}
              </HStack>
            </VStack>
            {words(face.market, 12, inks.text, 1)}
          </VStack>
        ) : null}
      </HStack>
      <Spacer minLength={0} />
      {face.rows.map((row, place) => (
        <HStack key={place} spacing={6}>
          <Circle modifiers={[foregroundStyle(inks[row.kind]), frame({ width: 7, height: 7 })]} />
          {words(row.text, small ? 12 : 14, inks.text, 1)}
          {words(row.tag, 11, inks.muted, 1)}
        </HStack>
      ))}
      {words(face.title, 15, inks.text, 3)}
      {face.notes.map((note) => words(note, 12, inks.muted, 1))}
    </VStack>
  );
}
