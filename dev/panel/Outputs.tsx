import {useStore} from 'zustand';
import {MAX_TORCH_LEVEL} from '../../src/domain/light/lightSession';
import type {FakeServices} from '../../test/fakes/createFakeServices';

/** Shows what a phone would do outside the app's window. */
export function Outputs({services}: {services: FakeServices}) {
  const {level} = useStore(services.torch.led);
  const {isKeptAwake, brightness} = useStore(services.screenControl);

  return (
    <section className="outputs">
      <div className="lamp">
        <div style={{opacity: level / MAX_TORCH_LEVEL}} />
      </div>
      <div>
        <div data-testid="led">
          LED: {level === 0 ? 'off' : `level ${level}`}
        </div>
        <div data-testid="keep-awake">
          Kept awake: {isKeptAwake ? 'yes' : 'no'}
        </div>
        <div data-testid="backlight">
          Backlight:{' '}
          {brightness === null ? 'system' : `${Math.round(brightness * 100)}%`}
        </div>
      </div>
    </section>
  );
}
