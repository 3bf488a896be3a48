import {StyleSheet, View, type ViewProps} from 'react-native';

/** A square that centres the layers and the readout of an instrument. */
export function DialFrame({
  size,
  style,
  ...viewProps
}: ViewProps & {size: number}) {
  return (
    <View
      {...viewProps}
      style={[styles.frame, {width: size, height: size}, style]}
    />
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center'},
});
