import {StyleSheet, View} from 'react-native';
import {AudioCards} from '../components/dashboard/AudioCards';
import {BatteryCard} from '../components/dashboard/BatteryCard';
import {LightCard} from '../components/dashboard/LightCard';
import {PositionCards} from '../components/dashboard/PositionCards';
import {ProximityCard} from '../components/dashboard/ProximityCard';
import {VectorCard} from '../components/dashboard/VectorCard';
import {ToolScreen} from '../components/tools/ToolScreen';
import {useOpenTool} from '../navigation/useOpenTool';

export function SensorDashboardScreen() {
  const openTool = useOpenTool();

  return (
    <ToolScreen title="Sensor Dashboard">
      <View style={styles.grid}>
        <VectorCard kind="accelerometer" onOpen={() => openTool('GForce')} />
        <VectorCard kind="gyroscope" onOpen={() => openTool('Gyroscope')} />
        <VectorCard
          kind="magnetometer"
          onOpen={() => openTool('MetalDetector')}
        />
        <PositionCards onOpen={() => openTool('Compass')} />
        <LightCard />
        <ProximityCard />
        <BatteryCard />
        <AudioCards
          onOpenSound={() => openTool('SoundMeter')}
          onOpenPitch={() => openTool('AudioAnalysis')}
        />
      </View>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: 10,
  },
});
