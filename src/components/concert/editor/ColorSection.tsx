import EyeOff from 'lucide-react-native/icons/eye-off';
import {StyleSheet} from 'react-native';
import {getActiveColors, isTooDark} from '../../../domain/concert/colors';
import {spacing} from '../../../theme/tokens';
import {Callout} from '../../common/Callout';
import {Card} from '../../common/Card';
import {SectionLabel} from '../../common/SectionLabel';
import {SegmentedControl} from '../../common/SegmentedControl';
import {COLOR_MODE_OPTIONS} from '../bannerOptions';
import {ColorStops} from './ColorStops';
import type {SectionProps} from './SectionProps';

export function ColorSection({banner, onChange}: SectionProps) {
  return (
    <>
      <SectionLabel>Colour</SectionLabel>
      <Card style={styles.card}>
        <SegmentedControl
          label="Colour mode"
          options={COLOR_MODE_OPTIONS}
          value={banner.colorMode}
          onChange={colorMode => onChange({colorMode})}
        />
        <ColorStops banner={banner} onChange={onChange} />
      </Card>
      {getActiveColors(banner).some(isTooDark) && (
        <Callout
          icon={EyeOff}
          accentName="orange"
          title="Hard to read on black"
          message="A brighter colour will carry further across the venue."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, paddingHorizontal: spacing.md},
});
