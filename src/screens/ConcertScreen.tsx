import {useNavigation} from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../components/common/Chip';
import {Screen} from '../components/common/Screen';
import {BeatSyncSection} from '../components/concert/editor/BeatSyncSection';
import {ColorSection} from '../components/concert/editor/ColorSection';
import {EditorActions} from '../components/concert/editor/EditorActions';
import {EffectSection} from '../components/concert/editor/EffectSection';
import {LivePreview} from '../components/concert/editor/LivePreview';
import {MessageSection} from '../components/concert/editor/MessageSection';
import {MotionSection} from '../components/concert/editor/MotionSection';
import {isBlankText} from '../domain/concert/banner';
import {useStoredEntity} from '../hooks/useStoredEntity';
import {concertDraftEntity} from '../storage/concert';
import {spacing} from '../theme/tokens';

export function ConcertScreen() {
  const navigation = useNavigation();
  const {value: banner, isLoaded, merge} = useStoredEntity(concertDraftEntity);

  return (
    <Screen
      kind="tab"
      title="Concert"
      isScrollable={false}
      headerAction={
        <Chip
          label="Favourites"
          icon={Heart}
          onPress={() => navigation.navigate('Favourites')}
        />
      }
      footer={
        <EditorActions isDisabled={!isLoaded || isBlankText(banner.text)} />
      }
    >
      {isLoaded && (
        <>
          <LivePreview banner={banner} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            style={styles.controls}
            contentContainerStyle={styles.content}
          >
            <MessageSection banner={banner} onChange={merge} />
            <EffectSection banner={banner} onChange={merge} />
            <ColorSection banner={banner} onChange={merge} />
            <MotionSection banner={banner} onChange={merge} />
            <BeatSyncSection banner={banner} onChange={merge} />
          </ScrollView>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Extends to the screen's edges, so that the templates can scroll to them.
  controls: {flex: 1, marginTop: spacing.sm, marginHorizontal: -spacing.lg},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
