import {StyleSheet, View} from 'react-native';
import {isBlankText, type Banner} from '../../../domain/concert/banner';
import {REFERENCE_VIEWPORT} from '../../../domain/concert/viewport';
import {useBannerClock} from '../../../hooks/useBannerClock';
import {useIsScreenActive} from '../../../hooks/useIsScreenActive';
import {useTheme} from '../../../theme/ThemeContext';
import {darkTheme} from '../../../theme/themes';
import {fixedColors, radius} from '../../../theme/tokens';
import {Text} from '../../common/Text';
import {BannerView} from '../banner/BannerView';

const ESTIMATED_SIZE = {width: 356, height: 163};

export function LivePreview({banner}: {banner: Banner}) {
  const {colors} = useTheme();
  const isBlank = isBlankText(banner.text);
  const clock = useBannerClock(useIsScreenActive() && !isBlank);

  return (
    <View style={[styles.frame, {borderColor: colors.outline}]}>
      {isBlank ? (
        <Text color={darkTheme.colors.supporting}>
          Your message will appear here
        </Text>
      ) : (
        <BannerView
          label="Live preview"
          banner={banner}
          clock={clock}
          estimatedSize={ESTIMATED_SIZE}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    // Leaves room for the text field while the keyboard is open.
    maxHeight: '36%',
    aspectRatio: REFERENCE_VIEWPORT.width / REFERENCE_VIEWPORT.height,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: fixedColors.black,
  },
});
