// Globals that React Native provides but does not declare.
declare var performance: { now(): number };
declare function queueMicrotask(callback: () => void): void;
