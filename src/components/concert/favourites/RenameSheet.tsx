import {useState} from 'react';
import {isBlankText} from '../../../domain/concert/banner';
import {
  MAX_NAME_GRAPHEMES,
  type ConcertPreset,
} from '../../../domain/concert/favourites';
import {usePresetActions} from '../../../hooks/usePresetActions';
import {Button} from '../../common/Button';
import {ButtonRow} from '../../common/ButtonRow';
import {Sheet} from '../../common/Sheet';
import {LimitedTextField} from '../../common/LimitedTextField';

interface RenameSheetProps {
  preset: ConcertPreset;
  onDismiss(): void;
}

/** Holds the text inside the portal, whose delayed updates would move the caret. */
function RenameForm({preset, onDismiss}: RenameSheetProps) {
  const {renameFavourite} = usePresetActions();
  const [name, setName] = useState(preset.name);
  const isBlank = isBlankText(name);

  function saveName() {
    if (!isBlank) {
      renameFavourite(preset.id, name);
      onDismiss();
    }
  }

  return (
    <>
      <LimitedTextField
        label="Name"
        placeholder="Name"
        value={name}
        maxGraphemes={MAX_NAME_GRAPHEMES}
        message={isBlank ? 'Enter a name.' : null}
        autoFocus
        selectTextOnFocus
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
      <ButtonRow>
        <Button label="Cancel" variant="outlined" onPress={onDismiss} />
        <Button label="Save name" isDisabled={isBlank} onPress={saveName} />
      </ButtonRow>
    </>
  );
}

export function RenameSheet(props: RenameSheetProps) {
  return (
    <Sheet title="Rename favourite" onDismiss={props.onDismiss}>
      <RenameForm {...props} />
    </Sheet>
  );
}
