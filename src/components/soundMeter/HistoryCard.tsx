import {StyleSheet, View} from 'react-native';
import {HISTORY_BLOCK_COUNT} from '../../domain/audio/levelSeries';
import {BAND_THRESHOLDS_DB} from '../../domain/audio/noiseExposure';
import {useTheme} from '../../theme/ThemeContext';
import {spacing} from '../../theme/tokens';
import {Card} from '../common/Card';
import {CardHeader} from '../common/CardHeader';
import {Text} from '../common/Text';
import {LinePlot} from '../tools/LinePlot';
import {MAX_GAUGE_DB, MIN_GAUGE_DB} from './gaugeScale';

const PLOT_HEIGHT = 88;
const GUIDE_DB = BAND_THRESHOLDS_DB.harmful;

interface HistoryCardProps {
  historyDb: number[];
  unit: string;
}

export function HistoryCard({historyDb, unit}: HistoryCardProps) {
  const {accents, colors} = useTheme();

  return (
    <Card>
      <CardHeader
        label="Last minute"
        detail={`${MIN_GAUGE_DB}–${MAX_GAUGE_DB} ${unit}`}
      />
      <View aria-hidden style={styles.row}>
        <LinePlot
          series={[
            {values: historyDb, color: accents.teal.foreground, isFilled: true},
          ]}
          guides={[
            {value: MIN_GAUGE_DB, color: colors.outline},
            {value: GUIDE_DB, color: accents.orange.outline, isDashed: true},
          ]}
          min={MIN_GAUGE_DB}
          max={MAX_GAUGE_DB}
          height={PLOT_HEIGHT}
          pointCount={HISTORY_BLOCK_COUNT}
          style={styles.plot}
        />
        <View>
          <View style={styles.aboveGuide} />
          <Text variant="caption" color={accents.orange.foreground}>
            {GUIDE_DB}
          </Text>
          <View style={styles.belowGuide} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  plot: {flex: 1},
  aboveGuide: {flexGrow: MAX_GAUGE_DB - GUIDE_DB},
  belowGuide: {flexGrow: GUIDE_DB - MIN_GAUGE_DB},
});
