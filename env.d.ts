declare namespace NodeJS {
  /** Expo's own declaration makes every variable `any`. */
  interface ProcessEnv {
    [name: string]: string | undefined;
  }
}
