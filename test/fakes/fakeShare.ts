import type {SharePort} from '../../src/ports/SharePort';

export class FakeShare implements SharePort {
  readonly sharedTexts: string[] = [];
  isFailing = false;

  async shareText(text: string) {
    if (this.isFailing) {
      throw new Error('Simulated share sheet failure');
    }
    this.sharedTexts.push(text);
  }
}
