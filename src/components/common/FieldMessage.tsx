import type {StyleProp, TextStyle} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAccent} from '../../theme/ThemeContext';
import {Text} from './Text';

interface FieldMessageProps {
  message: string;
  style?: StyleProp<TextStyle>;
}

/** Shows and announces a problem with typed text. */
export function FieldMessage({message, style}: FieldMessageProps) {
  const accent = useAccent('orange');
  useAnnouncement(message);

  return (
    <Text
      role="alert"
      variant="supporting"
      color={accent.foreground}
      style={style}
    >
      {message}
    </Text>
  );
}
