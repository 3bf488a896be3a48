import {StyleSheet, View} from 'react-native';
import {isTooDark} from '../../../domain/concert/colors';
import {darkTheme} from '../../../theme/themes';
import {
  colorSwatches,
  fixedColors,
  radius,
  spacing,
} from '../../../theme/tokens';
import {Button} from '../../common/Button';
import {ColorField} from '../../common/ColorField';
import {Sheet} from '../../common/Sheet';
import {SwatchRow} from '../../common/SwatchRow';
import {Text} from '../../common/Text';
import {FONT_STYLE} from '../banner/bannerStyles';

const {white, yellow, red, pink, violet, blue, green} = colorSwatches;
const SWATCHES = [white, yellow, red, pink, violet, blue, green];

interface ColorSheetProps {
  title: string;
  color: string;
  onChange(color: string): void;
  onDismiss(): void;
}

export function ColorSheet({
  title,
  color,
  onChange,
  onDismiss,
}: ColorSheetProps) {
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Done" onPress={onDismiss} />}
    >
      <View style={styles.sample}>
        <Text aria-hidden variant="title" color={color} style={FONT_STYLE}>
          ABC
        </Text>
        <Text
          variant="supporting"
          color={
            isTooDark(color)
              ? darkTheme.accents.orange.foreground
              : darkTheme.colors.supporting
          }
        >
          {isTooDark(color) ? 'Too dark to read' : 'Easy to read'}
        </Text>
      </View>
      <SwatchRow
        swatches={SWATCHES}
        selectedColor={color}
        onChange={onChange}
      />
      <ColorField color={color} onChange={onChange} hasBrightness />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sample: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: fixedColors.black,
  },
});
