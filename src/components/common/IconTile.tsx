import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {useAccent} from '../../theme/ThemeContext';
import type {AccentName} from '../../theme/themes';

interface IconTileProps {
  icon: LucideIcon;
  accentName?: AccentName;
  size?: number;
}

export function IconTile({icon: Icon, accentName, size = 36}: IconTileProps) {
  const accent = useAccent(accentName);
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: accent.tint,
        },
      ]}
    >
      <Icon size={Math.round(size * 0.52)} color={accent.foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
