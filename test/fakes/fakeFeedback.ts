import type {BeepPort} from '../../src/ports/BeepPort';
import type {HapticsPort} from '../../src/ports/HapticsPort';

export class FakeHaptics implements HapticsPort {
  tickCount = 0;
  alertCount = 0;

  playTick() {
    this.tickCount += 1;
  }

  playAlert() {
    this.alertCount += 1;
  }
}

export class FakeBeep implements BeepPort {
  playCount = 0;

  play() {
    this.playCount += 1;
  }
}
