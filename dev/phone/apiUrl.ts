const SERVER_PORT = 8000;

/** Returns `EXPO_PUBLIC_API_URL`, or the development server on the machine that serves the app. */
export function getApiUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${SERVER_PORT}`;
}
