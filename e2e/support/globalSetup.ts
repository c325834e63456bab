import { startWebApp } from './webApp';

/** Serves a fresh export of the app, unless E2E_APP_URL names one that is already running. */
export default async function setUpWebApp() {
  if (process.env.E2E_APP_URL) return undefined;
  const webApp = await startWebApp();
  process.env.E2E_APP_URL = webApp.url;
  return webApp.close;
}
