import {useNavigation} from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import {useCallback, useState} from 'react';
import {Screen} from '../components/common/Screen';
import {StateMessage} from '../components/common/StateMessage';
import {FavouriteList} from '../components/concert/favourites/FavouriteList';
import {RenameSheet} from '../components/concert/favourites/RenameSheet';
import type {ConcertPreset} from '../domain/concert/favourites';
import {usePresetActions} from '../hooks/usePresetActions';
import {useStoredEntity} from '../hooks/useStoredEntity';
import {favouritesEntity} from '../storage/concert';

export function FavouritesScreen() {
  const navigation = useNavigation();
  const {value: favourites, isLoaded} = useStoredEntity(favouritesEntity);
  const {loadPreset, deleteFavourite} = usePresetActions();
  const [renamedPreset, setRenamedPreset] = useState<ConcertPreset | null>(
    null,
  );

  const openEditor = useCallback(
    () => navigation.navigate('Tabs', {screen: 'Concert'}, {pop: true}),
    [navigation],
  );
  const loadIntoEditor = useCallback(
    (preset: ConcertPreset) => {
      loadPreset(preset);
      openEditor();
    },
    [loadPreset, openEditor],
  );

  return (
    <Screen
      kind="detail"
      title="Favourites"
      isScrollable={favourites.length === 0}
    >
      {favourites.length > 0 && (
        <FavouriteList
          favourites={favourites}
          onLoad={loadIntoEditor}
          onRename={setRenamedPreset}
          onDelete={deleteFavourite}
        />
      )}
      {isLoaded && favourites.length === 0 && (
        <StateMessage
          icon={Heart}
          title="Keep your best banners"
          message="No favourites yet — save one from the editor."
          action={{label: 'Open the editor', onPress: openEditor}}
        />
      )}
      {renamedPreset && (
        <RenameSheet
          preset={renamedPreset}
          onDismiss={() => setRenamedPreset(null)}
        />
      )}
    </Screen>
  );
}
