import Check from 'lucide-react-native/icons/check';
import {Fragment} from 'react';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {TIMER_OPTIONS_MIN, type TimerMin} from '../../domain/light/countdown';
import {useAccent} from '../../theme/ThemeContext';
import {sizes} from '../../theme/tokens';
import {RowContent} from '../common/RowContent';
import {Sheet} from '../common/Sheet';
import {Touchable} from '../common/Touchable';

interface TimerSheetProps {
  title: string;
  message: string;
  value: TimerMin;
  onChange(timerMin: TimerMin): void;
  onDismiss(): void;
}

export function formatTimer(timerMin: TimerMin): string {
  return timerMin === 0 ? 'Off' : `${timerMin} min`;
}

export function TimerSheet({value, onChange, ...sheetProps}: TimerSheetProps) {
  const accent = useAccent();

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {TIMER_OPTIONS_MIN.map(timerMin => (
          <Fragment key={timerMin}>
            <Divider />
            <Touchable
              role="radio"
              label={formatTimer(timerMin)}
              aria-checked={timerMin === value}
              onPress={() => {
                onChange(timerMin);
                sheetProps.onDismiss();
              }}
            >
              <RowContent
                label={formatTimer(timerMin)}
                labelTone={timerMin === value ? 'accent' : 'primary'}
              >
                {timerMin === value && (
                  <Check size={sizes.icon} color={accent.foreground} />
                )}
              </RowContent>
            </Touchable>
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
