import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/ThemeContext';
import {StateMessage} from '../common/StateMessage';

export function CrashMessage({onRestart}: {onRestart(): void}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.screen, {backgroundColor: colors.background}]}>
      <StateMessage
        icon={TriangleAlert}
        title="Something went wrong"
        message="The light is off, and your data is safe."
        action={{label: 'Restart Candela', onPress: onRestart}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
