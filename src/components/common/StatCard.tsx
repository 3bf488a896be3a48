import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/ThemeContext';
import {spacing} from '../../theme/tokens';
import {Card} from './Card';
import {Quantity} from './Quantity';
import {Text} from './Text';

interface StatCardProps {
  stats: readonly {label: string; value: string; unit?: string}[];
}

/** Two or three labelled numbers side by side, each spoken as "label: value unit". */
export function StatCard({stats}: StatCardProps) {
  const {colors} = useTheme();

  return (
    <Card style={styles.card}>
      {stats.map(({label, value, unit}, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
          style={[
            styles.stat,
            index > 0 && styles.divided,
            {borderColor: colors.outline},
          ]}
        >
          <Text variant="label" tone="caption" isCentered>
            {label}
          </Text>
          <Quantity value={value} unit={unit} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', paddingHorizontal: 0},
  stat: {flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: spacing.xs},
  divided: {borderLeftWidth: 1},
});
