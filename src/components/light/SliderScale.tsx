import {StyleSheet, View} from 'react-native';
import {Text} from '../common/Text';

interface SliderScaleProps {
  minLabel: string;
  maxLabel: string;
}

/** Labels the two ends of the slider above it. */
export function SliderScale({minLabel, maxLabel}: SliderScaleProps) {
  return (
    <View aria-hidden style={styles.scale}>
      <Text variant="supporting" tone="supporting">
        {minLabel}
      </Text>
      <Text variant="supporting" tone="supporting">
        {maxLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {flexDirection: 'row', justifyContent: 'space-between'},
});
