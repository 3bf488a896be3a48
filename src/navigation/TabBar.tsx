import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {Platform, StyleSheet, View} from 'react-native';
import {Text} from '../components/common/Text';
import {Touchable} from '../components/common/Touchable';
import {ActiveLightBar} from '../components/light/ActiveLightBar';
import {useLightSession} from '../hooks/useLightSession';
import {useTheme} from '../theme/ThemeContext';
import {radius, sizes, spacing} from '../theme/tokens';
import {TABS} from './tabs';

/** iOS has no trait for a tab, so there it is a button whose label says so. */
function getTabAccessibilityProps(name: string) {
  return Platform.OS === 'ios'
    ? ({role: 'button', label: `${name}, tab`} as const)
    : ({role: 'tab', label: name} as const);
}

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {colors, accents} = useTheme();
  const request = useLightSession()?.request;
  const selectedName = state.routes[state.index].name;

  return (
    <View style={{backgroundColor: colors.background}}>
      {request && request.mode !== 'key' && selectedName !== 'Light' && (
        <ActiveLightBar request={request} />
      )}
      <View
        style={[
          styles.bar,
          {
            borderColor: colors.outline,
            paddingBottom: Math.max(insets.bottom, 6),
          },
        ]}
      >
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({name, icon: Icon, accentName}) => {
            const isSelected = name === selectedName;
            const accent = accents[accentName];
            const color = isSelected ? accent.foreground : colors.caption;
            return (
              <Touchable
                key={name}
                {...getTabAccessibilityProps(name)}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={[
                  styles.tab,
                  {
                    backgroundColor: isSelected
                      ? accent.tint
                      : colors.background,
                  },
                ]}
              >
                <Icon size={22} color={color} />
                <Text
                  variant="caption"
                  color={color}
                  maxFontSizeMultiplier={1}
                  numberOfLines={1}
                  style={styles.label}
                >
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingTop: 6,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
  },
  tabs: {width: '100%', maxWidth: sizes.maxContentWidth, flexDirection: 'row'},
  tab: {
    flex: 1,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.button,
  },
  label: {fontWeight: '600', letterSpacing: -0.2},
});
