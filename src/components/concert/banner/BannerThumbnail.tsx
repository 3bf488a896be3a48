import {memo, useMemo} from 'react';
import type {Banner} from '../../../domain/concert/banner';
import {getColorAt, getStarPalette} from '../../../domain/concert/colors';
import {getBloomLayout} from '../../../domain/concert/effects/bloom';
import type {TextRun} from '../../../domain/concert/text/layoutText';
import {
  createThumbnailStars,
  getThumbnailBanner,
  getThumbnailPoint,
  getThumbnailTextArea,
} from '../../../domain/concert/thumbnail';
import type {Viewport} from '../../../domain/concert/viewport';
import {BannerSurface} from './BannerSurface';
import {BloomSprite} from './BloomSprite';
import {StarSprite} from './StarSprite';
import {GlowSprite, GlyphSprite} from './TextSprite';
import {useTextLayout} from './useTextLayout';

/** A still of a banner, with no animated view. */
export const BannerThumbnail = memo(
  ({banner, size}: {banner: Banner; size: Viewport}) => {
    const {layout, measurer} = useTextLayout(
      useMemo(() => getThumbnailBanner(banner), [banner]),
      useMemo(() => getThumbnailTextArea(size), [size]),
    );
    const getSpriteProps = (run: TextRun) => ({
      ...getThumbnailPoint(run, banner, layout.fontSize),
      run,
      color: getColorAt(banner, run.colorPosition),
      fontSize: layout.fontSize,
    });

    return (
      <BannerSurface testID="banner-thumbnail" isMirrored={banner.isMirrored}>
        {measurer}
        {banner.effect === 'sparkle' && (
          <StarSprite
            stars={createThumbnailStars(banner, size)}
            palette={getStarPalette(banner)}
          />
        )}
        {banner.effect === 'pulse' &&
          getBloomLayout(layout).runs.map((run, index) => (
            <BloomSprite key={index} {...getSpriteProps(run)} />
          ))}
        {layout.runs.map((run, index) => {
          // At this size the glow's own letters are sharp, so one layer is enough.
          const RunSprite = run.isEmoji ? GlyphSprite : GlowSprite;
          return <RunSprite key={index} {...getSpriteProps(run)} />;
        })}
      </BannerSurface>
    );
  },
);
