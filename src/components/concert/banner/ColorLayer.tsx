import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {
  getRainbowHueShifts,
  getUpperLayerOpacity,
} from '../../../domain/concert/effects/rainbow';
import {LAYER_STYLE} from './bannerStyles';
import {RunLayer, type RunLayerProps} from './RunLayer';

interface ColorLayerProps extends RunLayerProps {
  rainbowStepIndex: number;
  /** True if the upper layer covers the lower one, which then need not fade. */
  isOpaque?: boolean;
}

function RainbowLayers({
  rainbowStepIndex,
  isOpaque,
  ...layerProps
}: ColorLayerProps) {
  const {timeMs} = layerProps.scene.clock;
  const {lowerDeg, upperDeg} = getRainbowHueShifts(rainbowStepIndex);
  const lowerStyle = useAnimatedStyle(() => ({
    opacity: isOpaque ? 1 : 1 - getUpperLayerOpacity(timeMs.get()),
  }));
  const upperStyle = useAnimatedStyle(() => ({
    opacity: getUpperLayerOpacity(timeMs.get()),
  }));

  return (
    <>
      <Animated.View style={[LAYER_STYLE, lowerStyle]}>
        <RunLayer {...layerProps} hueShiftDeg={lowerDeg} />
      </Animated.View>
      <Animated.View style={[LAYER_STYLE, upperStyle]}>
        <RunLayer {...layerProps} hueShiftDeg={upperDeg} />
      </Animated.View>
    </>
  );
}

/** A `RunLayer` in the banner's colours. A rainbow is two of them, cross-faded. */
export function ColorLayer(props: ColorLayerProps) {
  return props.scene.banner.colorMode === 'rainbow' ? (
    <RainbowLayers {...props} />
  ) : (
    <RunLayer {...props} />
  );
}
