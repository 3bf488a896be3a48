import {StyleSheet, View} from 'react-native';
import {ColorLight} from '../components/screenLight/ColorLight';
import {RedLight} from '../components/screenLight/RedLight';
import {ScreenSignal} from '../components/screenLight/ScreenSignal';
import {isSignal} from '../domain/light/lightSession';
import {useLightSession} from '../hooks/useLightSession';
import {useStores} from '../hooks/useStores';
import {fixedColors} from '../theme/tokens';

export function ScreenLightScreen() {
  const {light} = useStores();
  const session = useLightSession();

  return (
    <View
      collapsable={false}
      onAccessibilityEscape={() => light.stop()}
      style={styles.screen}
    >
      {session?.request.mode === 'screen' && <ColorLight />}
      {session?.request.mode === 'red' && <RedLight />}
      {session && isSignal(session.request) && (
        <ScreenSignal session={session} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: fixedColors.black},
});
