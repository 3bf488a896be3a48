import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../components/common/Screen';
import {ToolCard} from '../components/tools/ToolCard';
import {useStores} from '../hooks/useStores';
import {TOOLS, type ToolName} from '../navigation/toolRegistry';

export function ToolsScreen() {
  const navigation = useNavigation();
  const {trackEvent} = useStores();

  function openTool(name: ToolName) {
    navigation.navigate(name);
    trackEvent('tool_opened', {tool: name});
  }

  return (
    <Screen kind="tab" title="Tools">
      <View style={styles.grid}>
        {TOOLS.map(tool => (
          <ToolCard
            key={tool.name}
            tool={tool}
            onPress={() => openTool(tool.name)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
});
