/** Expo types every undeclared variable as `any`. */
declare namespace NodeJS {
  interface ProcessEnv {
    APP_ID?: string;
  }
}
