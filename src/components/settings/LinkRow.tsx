import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTheme} from '../../theme/ThemeContext';
import {RowContent, type RowContentProps} from '../common/RowContent';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';

interface LinkRowProps extends Omit<RowContentProps, 'children'> {
  valueText?: string;
  onPress(): void;
}

/** A row that opens a sheet or a screen. */
export function LinkRow({valueText, onPress, ...contentProps}: LinkRowProps) {
  const {colors} = useTheme();
  const {label} = contentProps;

  return (
    <Touchable
      label={valueText === undefined ? label : `${label}, ${valueText}`}
      onPress={onPress}
    >
      <RowContent {...contentProps}>
        {valueText !== undefined && <Text tone="supporting">{valueText}</Text>}
        <ChevronRight size={18} color={colors.caption} />
      </RowContent>
    </Touchable>
  );
}
