import {StyleSheet, View} from 'react-native';
import {Screen} from '../components/common/Screen';
import {ToolCard} from '../components/tools/ToolCard';
import {TOOLS} from '../navigation/toolRegistry';
import {useOpenTool} from '../navigation/useOpenTool';

export function ToolsScreen() {
  const openTool = useOpenTool();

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
