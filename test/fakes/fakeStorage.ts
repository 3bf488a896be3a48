import type {StoragePort} from '../../src/ports/StoragePort';

export class FakeStorage implements StoragePort {
  readonly items = new Map<string, string>();
  failsReads = false;
  failsWrites = false;
  writeLatencyMs = 0;

  async getItem(key: string) {
    if (this.failsReads) {
      throw new Error(`Simulated read failure for key ${key}`);
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.writeLatencyMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.writeLatencyMs));
    }
    this.assertWritable(key);
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.assertWritable(key);
    this.items.delete(key);
  }

  private assertWritable(key: string) {
    if (this.failsWrites) {
      throw new Error(`Simulated write failure for key ${key}`);
    }
  }
}
