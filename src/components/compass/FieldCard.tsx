import InfinityIcon from 'lucide-react-native/icons/infinity';
import Magnet from 'lucide-react-native/icons/magnet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import type {CompassReading} from '../../domain/compass/compass';
import {formatNumber} from '../../domain/text/formatNumber';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useTheme} from '../../theme/ThemeContext';
import {spacing} from '../../theme/tokens';
import {Card} from '../common/Card';
import {Quantity} from '../common/Quantity';
import {Text} from '../common/Text';

const HINTS = {
  good: {
    icon: Magnet,
    title: 'Magnetic field',
    message: 'Normal strength for the Earth’s field',
  },
  uncalibrated: {
    icon: InfinityIcon,
    title: 'Needs calibrating',
    message: 'Wave the phone in a figure of eight',
  },
  disturbed: {
    icon: TriangleAlert,
    title: 'Interference',
    message: 'Move away from metal and magnets',
  },
};

/** The field's strength and its hint. The card keeps its size when it warns. */
export function FieldCard({
  fieldUT,
  fieldQuality,
}: Pick<CompassReading, 'fieldUT' | 'fieldQuality'>) {
  const {colors, accents} = useTheme();
  const {icon: Icon, title, message} = HINTS[fieldQuality];
  const isWarning = fieldQuality !== 'good';
  const color = isWarning ? accents.amber.foreground : colors.caption;
  const fieldText = formatNumber(fieldUT, 1);
  useAnnouncement(isWarning ? `${title}. ${message}` : null);

  return (
    <Card
      accessible
      aria-label={`${title}: ${fieldText} µT. ${message}`}
      style={
        isWarning && {
          backgroundColor: accents.amber.tint,
          borderColor: accents.amber.outline,
        }
      }
    >
      <View style={styles.header}>
        <Icon size={16} color={color} />
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </Text>
        <Quantity value={fieldText} unit="µT" />
      </View>
      <Text variant="supporting" tone={isWarning ? 'primary' : 'supporting'}>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});
