import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {Card} from '../components/common/Card';
import {RowContent} from '../components/common/RowContent';
import {Screen} from '../components/common/Screen';
import {SectionLabel} from '../components/common/SectionLabel';
import {SegmentedControl} from '../components/common/SegmentedControl';
import {Text} from '../components/common/Text';
import {LightSettings} from '../components/settings/LightSettings';
import {LinkRow} from '../components/settings/LinkRow';
import {PrivacySettings} from '../components/settings/PrivacySettings';
import {useSetting} from '../hooks/useSetting';
import {useStores} from '../hooks/useStores';
import {spacing} from '../theme/tokens';

const THEME_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

export function SettingsScreen() {
  const navigation = useNavigation();
  const {appVersion} = useStores().services;
  const [theme, setTheme] = useSetting('theme');

  return (
    <Screen kind="tab" title="Settings">
      <SectionLabel>Appearance</SectionLabel>
      <Card style={styles.themeCard}>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={setTheme}
        />
      </Card>
      <SectionLabel>Light</SectionLabel>
      <LightSettings />
      <SectionLabel>Privacy</SectionLabel>
      <PrivacySettings />
      <SectionLabel>About</SectionLabel>
      <Card hasRows>
        <RowContent icon={Info} label="Candela">
          <Text tone="supporting">Version {appVersion}</Text>
        </RowContent>
        <Divider />
        <LinkRow
          icon={Scale}
          label="Licences"
          onPress={() => navigation.navigate('Licenses')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  themeCard: {paddingHorizontal: spacing.sm, paddingVertical: spacing.sm},
});
