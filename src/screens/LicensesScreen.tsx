import {useState} from 'react';
import {FlatList} from 'react-native';
import {Divider} from 'react-native-paper';
import licenses from '../assets/licenses.generated.json';
import {Button} from '../components/common/Button';
import {Screen} from '../components/common/Screen';
import {Sheet} from '../components/common/Sheet';
import {Text} from '../components/common/Text';
import {LinkRow} from '../components/settings/LinkRow';

type License = (typeof licenses)[number];

export function LicensesScreen() {
  const [openLicense, setOpenLicense] = useState<License | null>(null);
  const closeLicense = () => setOpenLicense(null);

  return (
    <Screen kind="detail" title="Licences" isScrollable={false}>
      <FlatList
        data={licenses}
        keyExtractor={({name}) => name}
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        showsVerticalScrollIndicator={false}
        renderItem={({item}) => (
          <LinkRow
            label={item.name}
            description={item.license}
            onPress={() => setOpenLicense(item)}
          />
        )}
      />
      {openLicense && (
        <Sheet
          title={openLicense.name}
          onDismiss={closeLicense}
          footer={
            <Button label="Done" variant="outlined" onPress={closeLicense} />
          }
        >
          <Text variant="supporting" tone="supporting">
            {openLicense.paragraphs.join('\n\n')}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
