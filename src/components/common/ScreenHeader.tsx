import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme/tokens';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** A `tab` has a large title; a `detail` screen has a back button. */
  kind: 'tab' | 'detail';
  /** Shown at the trailing edge. On a `detail` screen it is one `IconButton`. */
  headerAction?: ReactNode;
}

export function ScreenHeader({title, kind, headerAction}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const isDetail = kind === 'detail';

  return (
    <View style={styles.header}>
      {isDetail && (
        <IconButton
          label="Back"
          icon={ChevronLeft}
          onPress={navigation.goBack}
        />
      )}
      <Text
        role="heading"
        variant={isDetail ? 'subheading' : 'title'}
        isCentered={isDetail}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{headerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: {flex: 1, paddingHorizontal: spacing.xs},
  action: {minWidth: sizes.touchTarget},
});
