import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import {Keyboard, StyleSheet, View} from 'react-native';
import {usePresetActions} from '../../../hooks/usePresetActions';
import {useStores} from '../../../hooks/useStores';
import {spacing} from '../../../theme/tokens';
import {Button} from '../../common/Button';

export function EditorActions({isDisabled}: {isDisabled: boolean}) {
  const navigation = useNavigation();
  const {notices} = useStores();
  const {saveDraft} = usePresetActions();

  function openDisplay(isPreview: boolean) {
    Keyboard.dismiss();
    notices.dismissAll();
    navigation.navigate('ConcertDisplay', {isPreview});
  }

  return (
    <View style={styles.row}>
      <Button
        label="Preview"
        icon={Eye}
        variant="outlined"
        isDisabled={isDisabled}
        onPress={() => openDisplay(true)}
        style={styles.secondary}
      />
      <Button
        label="Save"
        accessibilityLabel="Save favourite"
        icon={Heart}
        variant="outlined"
        isDisabled={isDisabled}
        onPress={() => saveDraft(() => navigation.navigate('Favourites'))}
        style={styles.secondary}
      />
      <Button
        label="Play"
        icon={Play}
        isDisabled={isDisabled}
        onPress={() => openDisplay(false)}
        style={styles.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  secondary: {flexGrow: 1},
  primary: {flexGrow: 5},
});
