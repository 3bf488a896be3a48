import {useMemo, type ComponentProps} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {
  MAX_FAVOURITE_COUNT,
  type ConcertPreset,
} from '../../../domain/concert/favourites';
import {useMeasuredSize} from '../../../hooks/useMeasuredSize';
import {spacing} from '../../../theme/tokens';
import {CardHeader} from '../../common/CardHeader';
import {FavouriteRow} from './FavouriteRow';

const THUMBNAIL_HEIGHT = 92;
const ESTIMATED_SIZE = {width: 358, height: 700};

interface FavouriteListProps extends Pick<
  ComponentProps<typeof FavouriteRow>,
  'onLoad' | 'onRename' | 'onDelete'
> {
  favourites: ConcertPreset[];
}

export function FavouriteList({favourites, ...rowActions}: FavouriteListProps) {
  const [{width}, handleLayout] = useMeasuredSize(ESTIMATED_SIZE);
  const thumbnailSize = useMemo(
    () => ({width, height: THUMBNAIL_HEIGHT}),
    [width],
  );

  return (
    <FlatList
      testID="favourite-list"
      data={favourites}
      renderItem={({item}) => (
        <FavouriteRow
          preset={item}
          thumbnailSize={thumbnailSize}
          {...rowActions}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <CardHeader
            label={`${favourites.length} of ${MAX_FAVOURITE_COUNT}`}
            detail="Swipe left to delete"
          />
        </View>
      }
      initialNumToRender={5}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      onLayout={handleLayout}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingBottom: spacing.md},
  header: {marginHorizontal: spacing.xs, marginBottom: -spacing.md},
});
