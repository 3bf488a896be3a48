import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useSetting} from '../../hooks/useSetting';
import {useStores} from '../../hooks/useStores';
import {useTorchMode} from '../../hooks/useTorchMode';
import {colorSwatches, spacing} from '../../theme/tokens';
import {ColorField} from '../common/ColorField';
import {ColorSwatch} from '../common/ColorSwatch';
import {SwatchRow} from '../common/SwatchRow';
import {SwitchRow} from '../common/SwitchRow';
import {LedFailureCallout} from './LedFailureCallout';
import {LightSurface} from './LightSurface';
import {RainbowDisc} from './RainbowDisc';
import {RainbowFill} from './RainbowFill';

const {white, warmWhite, pink, violet, blue, green} = colorSwatches;
const PRESETS = [white, warmWhite, pink, violet, blue, green];

export function ColorLight() {
  const {light, settings} = useStores();
  const isFallback = useStore(light, state => state.ledFailure !== null);
  const {selectedRequest} = useTorchMode();
  const [storedColor] = useSetting('lastScreenColor');
  const [isStoredRainbow] = useSetting('isScreenRainbow');
  const [isFullscreen, setIsFullscreen] = useSetting('isScreenFullscreen');
  const [hasSelectedColor, setHasSelectedColor] = useState(false);

  // In place of the torch the screen starts white, whatever colour was last used.
  const isWhiteForced = isFallback && !hasSelectedColor;
  const color = isWhiteForced ? white.color : storedColor;
  const isRainbow = !isWhiteForced && isStoredRainbow;

  function selectColor(lastScreenColor: string) {
    setHasSelectedColor(true);
    settings.merge({lastScreenColor, isScreenRainbow: false});
  }

  function selectRainbow() {
    setHasSelectedColor(true);
    settings.merge({isScreenRainbow: true});
  }

  return (
    <LightSurface
      title="Screen light"
      startsWithControls={isFallback}
      fill={
        isRainbow ? (
          <RainbowFill />
        ) : (
          <View
            testID="light-fill"
            style={[StyleSheet.absoluteFill, {backgroundColor: color}]}
          />
        )
      }
    >
      <LedFailureCallout ledRequest={selectedRequest} />
      <SwatchRow
        swatches={PRESETS}
        selectedColor={isRainbow ? null : color}
        onChange={selectColor}
      >
        <ColorSwatch
          label="Rainbow"
          isSelected={isRainbow}
          onPress={selectRainbow}
        >
          <RainbowDisc />
        </ColorSwatch>
      </SwatchRow>
      <ColorField color={color} onChange={selectColor} />
      <View style={styles.lastRow}>
        <SwitchRow
          label="Fullscreen"
          value={isFullscreen}
          onChange={setIsFullscreen}
        />
      </View>
    </LightSurface>
  );
}

const styles = StyleSheet.create({
  lastRow: {marginVertical: -spacing.sm},
});
