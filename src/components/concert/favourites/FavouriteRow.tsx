import Pencil from 'lucide-react-native/icons/pencil';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ConcertPreset} from '../../../domain/concert/favourites';
import type {Viewport} from '../../../domain/concert/viewport';
import {useTheme} from '../../../theme/ThemeContext';
import {radius, sizes, spacing} from '../../../theme/tokens';
import {Text} from '../../common/Text';
import {BannerThumbnail} from '../banner/BannerThumbnail';
import {describeBanner} from '../bannerOptions';
import {RowButton} from './RowButton';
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
    const handleDelete = () => onDelete(preset);

    return (
      <SwipeToDelete onDelete={handleDelete}>
        <View
          style={[
            styles.card,
            {backgroundColor: colors.card, borderColor: colors.outline},
          ]}
        >
          <RowButton
            label={`Load ${preset.name}`}
            hint={description}
            onPress={() => onLoad(preset)}
            onDelete={handleDelete}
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
          </RowButton>
          <View style={styles.renameArea}>
            <RowButton
              label={`Rename ${preset.name}`}
              onPress={() => onRename(preset)}
              onDelete={handleDelete}
              style={styles.rename}
            >
              <Pencil size={sizes.icon} color={colors.supporting} />
            </RowButton>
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
});
