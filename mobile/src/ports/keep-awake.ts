export interface KeepAwake {
  /** Keeps the screen on until the returned function is called; usable as the body of an effect. */
  activate: () => () => void;
}
