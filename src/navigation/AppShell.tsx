import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useStore} from 'zustand';
import {NoticeHost} from '../components/app/NoticeHost';
import {SignalDimmer} from '../components/emergency/SignalDimmer';
import {LightAnnouncer} from '../components/light/LightAnnouncer';
import {LightPromptSheet} from '../components/light/LightPromptSheet';
import {useIsModalOpen} from '../hooks/useModalPresence';
import {useStores} from '../hooks/useStores';
import {RootNavigator} from './RootNavigator';

/** Layers sheets and notices over the navigator, once the stored theme is known. */
export function AppShell() {
  const isReady = useStore(useStores().launch, state => state.isReady);
  const isModalOpen = useIsModalOpen();
  if (!isReady) {
    return null;
  }

  return (
    <SignalDimmer>
      <Portal.Host>
        <View
          aria-hidden={isModalOpen}
          collapsable={false}
          style={styles.navigator}
        >
          <RootNavigator />
        </View>
        <LightPromptSheet />
      </Portal.Host>
      <NoticeHost />
      <LightAnnouncer />
    </SignalDimmer>
  );
}

const styles = StyleSheet.create({
  navigator: {flex: 1},
});
