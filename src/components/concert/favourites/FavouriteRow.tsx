import Pencil from 'lucide-react-native/icons/pencil';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
// React Native's Pressable can drop presses inside a view that a gesture moves.
import {Pressable} from 'react-native-gesture-handler';
import type {ConcertPreset} from '../../../domain/concert/favourites';
import type {Viewport} from '../../../domain/concert/viewport';
import {useTheme} from '../../../theme/ThemeContext';
import {radius, sizes, spacing} from '../../../theme/tokens';
import {Text} from '../../common/Text';
import {BannerThumbnail} from '../banner/BannerThumbnail';
import {describeBanner} from '../bannerOptions';
import {SwipeToDelete} from './SwipeToDelete';

const CAPTION_HEIGHT = 58;

interface FavouriteRowProps {
  preset: ConcertPreset;
  thumbnailSize: Viewport;
  onLoad(preset: ConcertPreset): void;
  onRename(preset: ConcertPreset): void;
  onDelete(preset: ConcertPreset): void;
}

export const FavouriteRow = memo(
  ({preset, thumbnailSize, onLoad, onRename, onDelete}: FavouriteRowProps) => {
    const {colors} = useTheme();
    const description = describeBanner(preset);

    return (
      <SwipeToDelete onDelete={() => onDelete(preset)}>
        <View
          style={[
            styles.card,
            {backgroundColor: colors.card, borderColor: colors.outline},
          ]}
        >
          <Pressable
            accessibilityRole="button"
            accessibilityLabel={`Load ${preset.name}`}
            accessibilityHint={description}
            accessibilityActions={[{name: 'delete', label: 'Delete'}]}
            onAccessibilityAction={({nativeEvent}) =>
              nativeEvent.actionName === 'delete' && onDelete(preset)
            }
            onPress={() => onLoad(preset)}
            style={({pressed}) => pressed && styles.pressed}
          >
            <View style={{height: thumbnailSize.height}}>
              <BannerThumbnail banner={preset} size={thumbnailSize} />
            </View>
            <View style={styles.caption}>
              <Text variant="bodyStrong" numberOfLines={1}>
                {preset.name}
              </Text>
              <Text variant="supporting" tone="supporting" numberOfLines={1}>
                {description}
              </Text>
            </View>
          </Pressable>
          <View style={styles.renameArea}>
            <Pressable
              accessibilityRole="button"
              accessibilityLabel={`Rename ${preset.name}`}
              onPress={() => onRename(preset)}
              style={({pressed}) => [styles.rename, pressed && styles.pressed]}
            >
              <Pencil size={sizes.icon} color={colors.supporting} />
            </Pressable>
          </View>
        </View>
      </SwipeToDelete>
    );
  },
);

const styles = StyleSheet.create({
  card: {overflow: 'hidden', borderRadius: radius.card, borderWidth: 1},
  caption: {
    minHeight: CAPTION_HEIGHT,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: CAPTION_HEIGHT,
    paddingVertical: spacing.sm,
  },
  renameArea: {position: 'absolute', right: 0, bottom: 0},
  rename: {
    width: CAPTION_HEIGHT,
    height: CAPTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.7},
});
