// Globals that Hermes and React Native provide but do not declare.
declare const performance: {now(): number};
declare function atob(base64: string): string;
