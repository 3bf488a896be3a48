import {useMemo} from 'react';
import {createStore, useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {Banner} from '../../../domain/concert/banner';
import {layoutText} from '../../../domain/concert/text/layoutText';
import {splitSegments} from '../../../domain/concert/text/segments';
import {
  applyTextWidths,
  listTextsToMeasure,
  type TextWidths,
} from '../../../domain/concert/text/textMetrics';
import type {Viewport} from '../../../domain/concert/viewport';
import {createFeatureStoreHook} from '../../../hooks/createFeatureStoreHook';
import {TextMeasurer} from './TextMeasurer';

const useWidthCache = createFeatureStoreHook(() =>
  createStore<{widths: TextWidths}>(() => ({widths: new Map()})),
);

/**
 * Lays the banner's text out with the platform's own glyph widths. The caller renders
 * `measurer`; until it reports, widths that are not cached are estimates.
 */
export function useTextLayout(banner: Banner, viewport: Viewport) {
  const cache = useWidthCache();
  const segments = useMemo(() => splitSegments(banner.text), [banner.text]);
  const texts = useMemo(() => listTextsToMeasure(segments), [segments]);
  const widths = useStore(
    cache,
    useShallow(
      state => new Map(texts.map(text => [text, state.widths.get(text)])),
    ),
  );
  const layout = useMemo(
    () => layoutText(applyTextWidths(segments, widths), banner, viewport),
    [segments, widths, banner, viewport],
  );

  function addWidths(measuredWidths: TextWidths) {
    cache.setState(state => ({
      widths: new Map([...state.widths, ...measuredWidths]),
    }));
  }

  const missingTexts = texts.filter(text => widths.get(text) === undefined);
  const measurer = missingTexts.length > 0 && (
    <TextMeasurer
      key={missingTexts.join()}
      texts={missingTexts}
      onMeasure={addWidths}
    />
  );
  return {layout, measurer};
}
