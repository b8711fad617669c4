import { Image } from 'expo-image';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GUIDE_PICTURE } from '@/constants/GuidePicture';
import { Radius, Space } from '@/constants/theme/Metrics';
import { usePalette } from '@/context/PaletteContext';
import { themedStyles } from '@/hooks/themedStyles';
import { t } from '@/utils/i18n';

import type { GuidePage } from './pages';
import { GUIDE_PICTURES } from './pictures';

/** Mounted and captioned, so that nobody takes the buttons in it for real ones. */
export function Screenshot({ page: { name, tint } }: { page: GuidePage }) {
  const styles = useStyles();
  const palette = usePalette();
  const [light, dark] = GUIDE_PICTURES[name];
  return (
    <View style={[styles.mount, { backgroundColor: palette.tints[tint].wash }]}>
      <Image
        accessible
        accessibilityIgnoresInvertColors
        accessibilityLabel={t(`guide.pages.${name}.alt`)}
        source={palette.dark ? dark : light}
        cachePolicy="none"
        style={styles.picture}
      />
      <AppText variant="badge" ink={tint} aria-hidden>
        {t('guide.example')}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  mount: {
    alignItems: 'center',
    gap: Space.sm,
    paddingTop: Space.lg,
    paddingBottom: Space.sm,
    borderRadius: Radius.sheet,
  },
  picture: {
    width: '84%',
    maxWidth: GUIDE_PICTURE.width,
    aspectRatio: GUIDE_PICTURE.width / GUIDE_PICTURE.height,
    borderRadius: Radius.row,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
}));
