import {useNavigation} from '@react-navigation/native';
import {useStores} from '../hooks/useStores';
import type {ToolName} from './toolRegistry';

export function useOpenTool(): (name: ToolName) => void {
  const navigation = useNavigation();
  const {trackEvent} = useStores();

  return name => {
    navigation.navigate(name);
    trackEvent('tool_opened', {tool: name});
  };
}
