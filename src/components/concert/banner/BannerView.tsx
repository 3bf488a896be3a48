import {memo, useDeferredValue} from 'react';
import type {Banner} from '../../../domain/concert/banner';
import {RAINBOW_STEP_MS} from '../../../domain/concert/effects/rainbow';
import type {Viewport} from '../../../domain/concert/viewport';
import {useAccessibility} from '../../../hooks/useAccessibility';
import type {BannerClock} from '../../../hooks/useBannerClock';
import {useMeasuredSize} from '../../../hooks/useMeasuredSize';
import {useStepIndex} from '../../../hooks/useStepIndex';
import {BannerSurface} from './BannerSurface';
import {BannerText} from './BannerText';
import {Bursts} from './Bursts';
import {StarLayer} from './StarLayer';
import {useScene} from './useScene';
import {useTextLayout} from './useTextLayout';

interface BannerViewProps {
  /** Spoken before the banner's text. */
  label: string;
  banner: Banner;
  clock: BannerClock;
  /** The size to use until the view has been measured. */
  estimatedSize: Viewport;
}

/** The animated banner, at any size: the display and the editor's preview. */
export const BannerView = memo(
  ({label, banner, clock, estimatedSize}: BannerViewProps) => {
    const [viewport, handleLayout] = useMeasuredSize(estimatedSize);
    const {layout, measurer} = useTextLayout(banner, viewport);
    const scene = useScene(banner, clock, viewport);
    // Dragging a colour takes priority over redrawing 100 stars.
    const starScene = useDeferredValue(scene);
    const rainbowStepIndex = useStepIndex(
      clock.timeMs,
      banner.colorMode === 'rainbow' ? RAINBOW_STEP_MS : Infinity,
    );
    const {isMotionReduced} = useAccessibility();
    const {text, direction, fontSize, isStatic} = banner;
    const hasStars = banner.effect === 'sparkle';
    const hasGlintsAndBursts = hasStars && !isMotionReduced;

    return (
      <BannerSurface
        accessible
        role="img"
        aria-label={`${label}: ${text}`}
        isMirrored={banner.isMirrored}
        onLayout={handleLayout}
      >
        {measurer}
        {hasStars && <StarLayer depth="far" scene={starScene} />}
        {hasStars && <StarLayer depth="middle" scene={starScene} />}
        <BannerText
          // A new key restarts the scroll, so that an edit shows at once.
          key={[text, direction, fontSize, isStatic].join()}
          banner={banner}
          layout={layout}
          scene={scene}
          rainbowStepIndex={rainbowStepIndex}
          hasGlints={hasGlintsAndBursts}
        />
        {hasStars && <StarLayer depth="near" scene={starScene} />}
        {hasGlintsAndBursts && banner.beatSync && <Bursts scene={starScene} />}
      </BannerSurface>
    );
  },
);
