import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/PaletteContext';

// Clockwise from the top, once the square is turned. Each petal's sharp corner faces the centre.
const PETALS = [
  { top: 0, left: 0, borderBottomRightRadius: 0 },
  { top: 0, right: 0, borderBottomLeftRadius: 0 },
  { bottom: 0, right: 0, borderTopLeftRadius: 0 },
  { bottom: 0, left: 0, borderTopRightRadius: 0 },
];

/** Emume's mark: four petals for the four market days. `lit` picks one; without it all are lit. */
export function Emblem({ size, lit }: { size: number; lit?: number }) {
  const { solid, outline } = usePalette().tints.accent;
  const side = size * 0.46;
  return (
    <View aria-hidden style={[styles.turned, { width: size, height: size }]}>
      {PETALS.map((place, i) => (
        <View
          key={i}
          style={[
            styles.petal,
            {
              width: side,
              height: side,
              borderRadius: side / 2,
              backgroundColor: (lit ?? i) === i ? solid : outline,
            },
            place,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  turned: { transform: [{ rotate: '45deg' }] },
  petal: { position: 'absolute' },
});
