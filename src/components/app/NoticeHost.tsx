import X from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useAccessibility} from '../../hooks/useAccessibility';
import {useStores} from '../../hooks/useStores';
import type {Notice} from '../../stores/noticeStore';
import {useTheme} from '../../theme/ThemeContext';
import {radius, sizes, spacing} from '../../theme/tokens';
import {IconButton} from '../common/IconButton';
import {Text} from '../common/Text';
import {TextButton} from '../common/TextButton';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

function NoticeBanner({notice: {id, message, action}}: {notice: Notice}) {
  const {notices, services} = useStores();
  const {colors, isDark} = useTheme();
  const {isScreenReaderEnabled} = useAccessibility();

  useEffect(
    () => services.accessibility.announce(message),
    [services, message],
  );

  useEffect(() => {
    // A screen reader needs unlimited time to reach the action.
    if (action && isScreenReaderEnabled) {
      return;
    }
    const timeout = setTimeout(
      () => notices.dismiss(id),
      action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [notices, id, action, isScreenReaderEnabled]);

  return (
    <Animated.View
      entering={FadeIn.duration(160)}
      style={[
        styles.banner,
        {
          backgroundColor: isDark ? colors.control : colors.card,
          borderColor: colors.track,
          boxShadow: `0 8px 24px ${colors.shadow}`,
        },
      ]}
    >
      <Text variant="supportingStrong" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            notices.dismiss(id);
            action.onPress();
          }}
        />
      )}
      <IconButton
        label="Dismiss message"
        icon={X}
        isPlain
        onPress={() => notices.dismiss(id)}
      />
    </Animated.View>
  );
}

/** Shows notices at the top, clear of the keyboard and each screen's actions. */
export function NoticeHost() {
  const notices = useStore(useStores().notices, state => state.notices);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.host, {top: insets.top + spacing.xs}]}>
      {notices.map(notice => (
        <NoticeBanner key={notice.id} notice={notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
});
