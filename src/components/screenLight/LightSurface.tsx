import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {formatCountdown} from '../../domain/time';
import {useAccessibility} from '../../hooks/useAccessibility';
import {useRemainingMs} from '../../hooks/useRemainingMs';
import {useStores} from '../../hooks/useStores';
import {IconButton} from '../common/IconButton';
import {Text} from '../common/Text';
import {BottomPanel} from './BottomPanel';
import {TapHint} from './TapHint';

interface LightSurfaceProps {
  title: string;
  /** Covers the whole screen. */
  fill: ReactNode;
  startsWithControls?: boolean;
  children: ReactNode;
}

function PanelHeader({title}: {title: string}) {
  const {light} = useStores();
  const remainingMs = useRemainingMs();

  return (
    <View style={styles.header}>
      <View style={styles.fill}>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text
          variant="supporting"
          tone="supporting"
          isTabular
          aria-hidden={remainingMs === null}
        >
          {remainingMs === null
            ? 'Tap the light to hide this'
            : `Turns off in ${formatCountdown(remainingMs)}`}
        </Text>
      </View>
      <IconButton label="Turn off" icon={X} onPress={() => light.stop()} />
    </View>
  );
}

/** A fullscreen light whose controls a tap hides and shows. */
export function LightSurface({
  title,
  fill,
  startsWithControls = false,
  children,
}: LightSurfaceProps) {
  const {isScreenReaderEnabled} = useAccessibility();
  const [areControlsShown, setAreControlsShown] = useState(startsWithControls);

  return (
    <>
      <Pressable
        role="button"
        aria-label={areControlsShown ? 'Hide controls' : 'Show controls'}
        aria-hidden={isScreenReaderEnabled}
        onPress={() => setAreControlsShown(!areControlsShown)}
        style={styles.fill}
      >
        {fill}
      </Pressable>
      {areControlsShown || isScreenReaderEnabled ? (
        <BottomPanel>
          <PanelHeader title={title} />
          {children}
        </BottomPanel>
      ) : (
        <TapHint />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {flexDirection: 'row', alignItems: 'center'},
});
