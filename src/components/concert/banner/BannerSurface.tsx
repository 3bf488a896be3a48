import {StyleSheet, View, type ViewProps} from 'react-native';
import {fixedColors} from '../../../theme/tokens';
import {LAYER_STYLE} from './bannerStyles';

/** The black area that fills its parent and clips a banner's layers. */
export function BannerSurface({
  isMirrored,
  children,
  ...viewProps
}: ViewProps & {isMirrored: boolean}) {
  return (
    <View {...viewProps} style={styles.surface}>
      <View
        testID="banner-layers"
        aria-hidden
        style={[LAYER_STYLE, isMirrored && styles.mirrored]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'box-only',
    backgroundColor: fixedColors.black,
  },
  mirrored: {transform: [{scaleX: -1}]},
});
