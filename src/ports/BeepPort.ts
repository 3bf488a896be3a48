export interface BeepPort {
  play(): void;
}
