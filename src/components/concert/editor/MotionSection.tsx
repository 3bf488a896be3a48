import {Divider} from 'react-native-paper';
import {
  MAX_FONT_SIZE,
  MAX_SPEED,
  MIN_FONT_SIZE,
  MIN_SPEED,
} from '../../../domain/concert/banner';
import {Card} from '../../common/Card';
import {OptionTiles} from '../../common/OptionTiles';
import {SectionLabel} from '../../common/SectionLabel';
import {SliderRow} from '../../common/SliderRow';
import {SwitchRow} from '../../common/SwitchRow';
import {DIRECTION_OPTIONS} from '../bannerOptions';
import type {SectionProps} from './SectionProps';

function ScrollControls({banner, onChange}: SectionProps) {
  return (
    <>
      <OptionTiles
        label="Direction"
        options={DIRECTION_OPTIONS}
        value={banner.direction}
        onChange={direction => onChange({direction})}
      />
      <Card hasRows>
        <SliderRow
          label="Speed"
          value={banner.speed}
          valueText={`${banner.speed} of ${MAX_SPEED}`}
          min={MIN_SPEED}
          max={MAX_SPEED}
          step={1}
          onChange={speed => onChange({speed})}
        />
        <Divider />
        <SliderRow
          label="Text size"
          value={banner.fontSize}
          valueText={String(banner.fontSize)}
          min={MIN_FONT_SIZE}
          max={MAX_FONT_SIZE}
          step={2}
          onChange={fontSize => onChange({fontSize})}
        />
      </Card>
    </>
  );
}

export function MotionSection({banner, onChange}: SectionProps) {
  return (
    <>
      <SectionLabel>Motion</SectionLabel>
      <Card hasRows>
        <SwitchRow
          label="Still text"
          description="Fits the whole message on the screen"
          value={banner.isStatic}
          onChange={isStatic => onChange({isStatic})}
        />
        <Divider />
        <SwitchRow
          label="Mirror"
          description="Reads the right way in selfie video"
          value={banner.isMirrored}
          onChange={isMirrored => onChange({isMirrored})}
        />
      </Card>
      {!banner.isStatic && (
        <ScrollControls banner={banner} onChange={onChange} />
      )}
    </>
  );
}
