import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {isRepeatingLedSignal} from '../../domain/light/lightSession';
import {useIdleTimeout} from '../../hooks/useIdleTimeout';
import {useLightSession} from '../../hooks/useLightSession';
import {TypingContext} from '../common/TypingContext';
import {DimmedScreen} from './DimmedScreen';

const DIM_TIMEOUT_MS = 30_000;

/** Covers `children` when a repeating LED signal has run without a touch. */
export function SignalDimmer({children}: {children: ReactNode}) {
  const session = useLightSession();
  const {isIdle, reportActivity} = useIdleTimeout(
    isRepeatingLedSignal(session),
    DIM_TIMEOUT_MS,
  );

  function observeTouch() {
    reportActivity();
    return false;
  }

  return (
    <>
      <View
        testID="touch-observer"
        aria-hidden={isIdle}
        onStartShouldSetResponderCapture={observeTouch}
        style={styles.content}
      >
        <TypingContext value={reportActivity}>{children}</TypingContext>
      </View>
      {isIdle && session && (
        <DimmedScreen request={session.request} onWake={reportActivity} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
