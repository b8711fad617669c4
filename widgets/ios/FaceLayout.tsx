import { Circle, HStack, Spacer, Text, UnevenRoundedRectangle, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  rotationEffect,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { FaceProps } from './faceProps';

/** The extension passes this too, though the library's type leaves it out. */
type Environment = WidgetEnvironment & { showsContainerBackground?: boolean };

/**
 * The build turns this into text, which the widget extension runs by itself. It can use only its
 * arguments and @expo/ui: no constant of ours, and no syntax that needs a Babel helper.
 */
export function FaceLayout(props: FaceProps, environment: Environment) {
  'widget';
  const face = props.face;
  const small = environment.widgetFamily === 'systemSmall';
  // Margins and container backgrounds both came with iOS 17.
  const hasContainer = Boolean(environment.widgetContentMargins);
  // StandBy and the tinted home screen take the card away, and dark ink would be lost there.
  const isBare = hasContainer && environment.showsContainerBackground === false;
  const inks = props.inks[isBare ? 'bare' : environment.colorScheme === 'dark' ? 'dark' : 'light'];

  // A text takes those of its `lines` that fit, and shrinks to `least` before it is cut.
  const styles = {
    eyebrow: { weight: 'Bold', size: 11, ink: inks.accent, lines: 1, least: 0.7 },
    headline: { weight: 'ExtraBold', size: 24, ink: inks.text, lines: 1, least: 0.5 },
    market: { weight: 'Bold', size: 11, ink: inks.text, lines: 1, least: 0.8 },
    row: { weight: 'SemiBold', size: small ? 11 : 13, ink: inks.text, lines: 2, least: 1 },
    title: { weight: 'Bold', size: small ? 13 : 15, ink: inks.text, lines: 4, least: 0.75 },
    note: { weight: 'SemiBold', size: 11, ink: inks.muted, lines: 1, least: 0.7 },
  };

  const words = (text: string, name: keyof typeof styles) =>
    text ? (
      <Text
        key={text}
        modifiers={[
          // SwiftUI finds a font by its PostScript name, and scales it as it does the text style.
          font({
            family: 'Montserrat-' + styles[name].weight,
            size: styles[name].size,
            textStyle: name === 'headline' ? 'largeTitle' : 'body',
          }),
          foregroundStyle(styles[name].ink),
          lineLimit(styles[name].lines),
          minimumScaleFactor(styles[name].least),
          // A name gives way to its date, and to a doubt about that date.
          layoutPriority(name === 'note' ? 1 : 0),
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
      spacing={2}
      modifiers={[
        // The largest at which the smallest phone's widget holds every line.
        dynamicTypeSize({ max: small ? 'xLarge' : 'xxLarge' }),
        padding({ horizontal: 14, vertical: 12 }),
        background(
          isBare
            ? '#00000000'
            : {
                type: 'linearGradient',
                colors: [inks.washFrom, inks.washTo],
                startPoint: { x: 0, y: 0 },
                endPoint: { x: 1, y: 1 },
              }
        ),
        hasContainer ? containerBackground(inks.card, 'widget') : background(inks.card),
        accessibilityElement('ignore'),
        accessibilityLabel(face.spokenLabel),
        widgetURL(props.link),
      ]}
    >
      <HStack spacing={0} modifiers={[layoutPriority(1)]}>
        <VStack alignment="leading" spacing={0}>
          {words(face.eyebrow.toUpperCase(), 'eyebrow')}
          {words(small ? face.shortHeadline : face.headline, 'headline')}
        </VStack>
        <Spacer minLength={7} />
        {!small || face.market || !face.headline ? (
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
            {words(face.market, 'market')}
          </VStack>
        ) : null}
      </HStack>
      <Spacer minLength={0} />
      {face.rows.map((row, place) => (
        <HStack key={place} alignment="firstTextBaseline" spacing={6}>
          <Circle modifiers={[foregroundStyle(inks[row.kind]), frame({ width: 7, height: 7 })]} />
          {words(row.text, 'row')}
          {words(row.tag, 'note')}
        </HStack>
      ))}
      {words(face.title, 'title')}
      {face.notes.map((note) => words(note, 'note'))}
    </VStack>
  );
}
