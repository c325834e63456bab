/** The build settings of .env.example. Expo types every undeclared variable as `any`. */
declare namespace NodeJS {
  interface ProcessEnv {
    API_URL?: string;
    TERMS_URL?: string;
    PRIVACY_URL?: string;
    APP_ID?: string;
  }
}
