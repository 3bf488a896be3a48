import {useStore} from 'zustand';
import {
  AUDIO_SOURCES,
  type AudioSimulation,
} from '../simulation/audioSimulation';
import {RangeControl, Section, SelectControl} from './controls';

export function AudioControls({audio}: {audio: AudioSimulation}) {
  const settings = useStore(audio);

  return (
    <Section title="Microphone">
      <SelectControl
        label="Sound"
        value={settings.source}
        options={AUDIO_SOURCES}
        onChange={source => audio.setState({source})}
      />
      <RangeControl
        label="Level dB"
        value={settings.levelDb}
        min={25}
        max={125}
        onChange={levelDb => audio.setState({levelDb})}
      />
      <RangeControl
        label="Tone Hz"
        value={settings.frequencyHz}
        min={40}
        max={4000}
        step={0.5}
        onChange={frequencyHz => audio.setState({frequencyHz})}
      />
      <RangeControl
        label="Tempo BPM"
        value={settings.tempoBpm}
        min={60}
        max={200}
        onChange={tempoBpm => audio.setState({tempoBpm})}
      />
    </Section>
  );
}
