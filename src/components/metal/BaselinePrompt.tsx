import {StyleSheet} from 'react-native';
import {Card} from '../common/Card';
import {Text} from '../common/Text';
import {GAUGE_HEIGHT} from './StrengthGauge';

/** Replaces the gauge, at the same height, until there is a usable baseline. */
export function BaselinePrompt({isStale}: {isStale: boolean}) {
  return (
    <Card style={styles.card}>
      <Text variant="supportingStrong" isCentered>
        {isStale
          ? 'The field here is different. Move away from metal, then tap Set baseline.'
          : 'Away from metal, tap Set baseline. Then sweep the phone slowly.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: GAUGE_HEIGHT, justifyContent: 'center'},
});
