import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {Fragment, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {MAX_COLOR_COUNT} from '../../../domain/concert/banner';
import {
  appendColor,
  getActiveColors,
  getPalette,
  replaceColor,
} from '../../../domain/concert/colors';
import {sizes, spacing} from '../../../theme/tokens';
import {ColorSwatch} from '../../common/ColorSwatch';
import {IconButton} from '../../common/IconButton';
import {ColorBar} from './ColorBar';
import {ColorSheet} from './ColorSheet';
import type {SectionProps} from './SectionProps';

const STOP_LABELS = ['First colour', 'Second colour', 'Third colour'];

/** A swatch for each colour that the mode uses. Pressing one opens its picker. */
export function ColorStops({banner, onChange}: SectionProps) {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const colors = getActiveColors(banner);
  const isGradient = banner.colorMode === 'gradient';
  const isFull = colors.length === MAX_COLOR_COUNT;

  function openPicker(index: number) {
    Keyboard.dismiss();
    setEditedIndex(index);
  }

  return (
    <View style={styles.row}>
      {colors.map((color, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <ColorBar
              colors={getPalette({
                ...banner,
                colors: [colors[index - 1], color],
              })}
            />
          )}
          <ColorSwatch
            label={isGradient ? STOP_LABELS[index] : 'Text colour'}
            color={color}
            isSelected={index === editedIndex}
            onPress={() => openPicker(index)}
          />
          {index === editedIndex && (
            <ColorSheet
              title={isGradient ? STOP_LABELS[index] : 'Text colour'}
              color={color}
              onChange={nextColor =>
                onChange({colors: replaceColor(banner, index, nextColor)})
              }
              onDismiss={() => setEditedIndex(null)}
            />
          )}
        </Fragment>
      ))}
      {isGradient ? (
        <IconButton
          label={isFull ? 'Remove third colour' : 'Add third colour'}
          icon={isFull ? Minus : Plus}
          onPress={() =>
            onChange({
              colors: isFull ? colors.slice(0, -1) : appendColor(colors),
            })
          }
        />
      ) : (
        <ColorBar colors={getPalette(banner)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
