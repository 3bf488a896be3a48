import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {Divider} from 'react-native-paper';
import {useSetting} from '../../hooks/useSetting';
import {useStores} from '../../hooks/useStores';
import {deleteAllData} from '../../stores/deleteAllData';
import {AccentContext} from '../../theme/ThemeContext';
import {Card} from '../common/Card';
import {ConfirmSheet} from '../common/ConfirmSheet';
import {RowContent} from '../common/RowContent';
import {SwitchRow} from '../common/SwitchRow';
import {Touchable} from '../common/Touchable';

export function PrivacySettings() {
  const stores = useStores();
  const [isAnalyticsEnabled, setIsAnalyticsEnabled] =
    useSetting('analyticsEnabled');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Card hasRows>
      <SwitchRow
        icon={ShieldCheck}
        label="Analytics"
        description="Notes the features you use until Candela closes. Nothing leaves this phone."
        value={isAnalyticsEnabled}
        onChange={setIsAnalyticsEnabled}
      />
      <Divider />
      <AccentContext value="red">
        <Touchable
          label="Delete all data"
          onPress={() => setIsConfirming(true)}
        >
          <RowContent icon={Trash} label="Delete all data" labelTone="accent" />
        </Touchable>
        {isConfirming && (
          <ConfirmSheet
            icon={Trash}
            title="Delete all data?"
            message="This removes your favourites, messages, calibration and settings from this phone. You can’t undo it."
            confirmLabel="Delete everything"
            dismissLabel="Cancel"
            onConfirm={() => {
              setIsConfirming(false);
              deleteAllData(stores);
            }}
            onDismiss={() => setIsConfirming(false)}
          />
        )}
      </AccentContext>
    </Card>
  );
}
