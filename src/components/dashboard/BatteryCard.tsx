import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {formatNumber} from '../../domain/text/formatNumber';
import {useStores} from '../../hooks/useStores';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {radius, spacing} from '../../theme/tokens';
import {MISSING_CONTENT} from './cardContent';
import {DashboardCard} from './DashboardCard';

export function BatteryCard() {
  const {levelPercent, isCharging} = useStore(useStores().battery);
  const {colors} = useTheme();
  const accent = useAccent();
  const card = {
    title: 'Battery',
    icon: isCharging ? BatteryCharging : BatteryMedium,
  };

  if (levelPercent === null) {
    return <DashboardCard {...card} {...MISSING_CONTENT} />;
  }
  return (
    <DashboardCard
      {...card}
      value={formatNumber(levelPercent)}
      unit="%"
      detail={isCharging ? 'Charging' : 'Not charging'}
    >
      <View style={[styles.track, {backgroundColor: colors.control}]}>
        <View
          style={[
            styles.level,
            {width: `${levelPercent}%`, backgroundColor: accent.foreground},
          ]}
        />
      </View>
    </DashboardCard>
  );
}

const styles = StyleSheet.create({
  track: {
    marginTop: 'auto',
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
  },
  level: {height: spacing.sm, borderRadius: radius.pill},
});
