import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/ThemeContext';
import type {AccentName} from '../../theme/themes';
import {sizes, spacing} from '../../theme/tokens';
import {Card} from '../common/Card';
import {IconTile} from '../common/IconTile';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';

const ICON_TILE_SIZE = 40;

export interface ToolAppearance {
  title: string;
  description: string;
  icon: LucideIcon;
  accentName: AccentName;
  /** Takes a whole row of the grid instead of one cell. */
  isWide?: boolean;
}

interface ToolCardProps {
  tool: ToolAppearance;
  onPress(): void;
}

export function ToolCard({tool, onPress}: ToolCardProps) {
  const {title, description, icon, accentName, isWide} = tool;
  const {colors} = useTheme();

  return (
    <Touchable
      label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={isWide ? styles.wideCell : styles.cell}
    >
      <Card style={[styles.card, isWide && styles.wideCard]}>
        <IconTile icon={icon} accentName={accentName} size={ICON_TILE_SIZE} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="supporting" tone="supporting">
            {description}
          </Text>
        </View>
        {isWide && <ChevronRight size={sizes.icon} color={colors.caption} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {flexBasis: '40%', flexGrow: 1},
  wideCell: {width: '100%'},
  card: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 14,
  },
  wideCard: {flexDirection: 'row', alignItems: 'center'},
  text: {flexGrow: 1, flexShrink: 1},
});
