import {Card} from '../../common/Card';
import {OptionTiles} from '../../common/OptionTiles';
import {SectionLabel} from '../../common/SectionLabel';
import {EFFECT_OPTIONS} from '../bannerOptions';
import {PercentSlider} from '../../common/PercentSlider';
import type {SectionProps} from './SectionProps';

export function EffectSection({banner, onChange}: SectionProps) {
  return (
    <>
      <SectionLabel>Effect</SectionLabel>
      <OptionTiles
        label="Effect"
        options={EFFECT_OPTIONS}
        value={banner.effect}
        onChange={effect => onChange({effect})}
      />
      {banner.effect !== 'none' && (
        <Card hasRows>
          <PercentSlider
            label="Intensity"
            value={banner.effectIntensity}
            onChange={effectIntensity => onChange({effectIntensity})}
          />
        </Card>
      )}
    </>
  );
}
