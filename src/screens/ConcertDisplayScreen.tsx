import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import Eye from 'lucide-react-native/icons/eye';
import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Pill} from '../components/common/Pill';
import {BannerView} from '../components/concert/banner/BannerView';
import {BeatSyncStatus} from '../components/concert/display/BeatSyncStatus';
import {DisplayOverlay} from '../components/concert/display/DisplayOverlay';
import {FadingView} from '../components/concert/display/FadingView';
import {PlaybackControls} from '../components/concert/display/PlaybackControls';
import {REFERENCE_VIEWPORT} from '../domain/concert/viewport';
import {useAccessibility} from '../hooks/useAccessibility';
import {useBannerBeatSync} from '../hooks/useBannerBeatSync';
import {useBannerClock} from '../hooks/useBannerClock';
import {useIdleTimeout} from '../hooks/useIdleTimeout';
import {useIsScreenActive} from '../hooks/useIsScreenActive';
import {useKeepAwake} from '../hooks/useKeepAwake';
import {useStoredEntity} from '../hooks/useStoredEntity';
import type {RootStackParamList} from '../navigation/routes';
import {concertDraftEntity} from '../storage/concert';

const CONTROLS_TIMEOUT_MS = 3000;

/** Plays the draft. A preview leaves the brightness, microphone and LED alone. */
export function ConcertDisplayScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'ConcertDisplay'>) {
  const {isPreview} = route.params;
  const {value: banner} = useStoredEntity(concertDraftEntity);
  const {isScreenReaderEnabled} = useAccessibility();
  const [isPaused, setIsPaused] = useState(false);
  const isActive = useIsScreenActive();
  const clock = useBannerClock(isActive && !isPaused);
  const hasBeatSync = banner.beatSync && !isPreview;
  const beatSync = useBannerBeatSync(hasBeatSync, banner.sensitivity, clock);
  const {isIdle, reportActivity} = useIdleTimeout(
    clock.isRunning && !isScreenReaderEnabled,
    CONTROLS_TIMEOUT_MS,
  );
  useKeepAwake(isActive, isPreview ? null : 1);

  return (
    <View
      testID="concert-display"
      collapsable={false}
      onAccessibilityEscape={navigation.goBack}
      style={styles.screen}
    >
      <BannerView
        label="Banner"
        banner={banner}
        clock={clock}
        estimatedSize={REFERENCE_VIEWPORT}
      />
      {!isScreenReaderEnabled && (
        <Pressable
          role="button"
          aria-label="Show controls"
          onPress={reportActivity}
          style={StyleSheet.absoluteFill}
        />
      )}
      <DisplayOverlay
        status={
          <>
            {isPreview && <Pill label="Preview" icon={Eye} />}
            {hasBeatSync && !isPaused && (
              <BeatSyncStatus {...beatSync} areControlsVisible={!isIdle} />
            )}
          </>
        }
        controls={
          <FadingView isVisible={!isIdle}>
            <PlaybackControls
              isPaused={isPaused}
              onTogglePause={() => setIsPaused(!isPaused)}
              onExit={navigation.goBack}
            />
          </FadingView>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
