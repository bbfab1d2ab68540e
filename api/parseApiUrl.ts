/** Validates the value of EXPO_PUBLIC_API_URL and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined, isReleaseBuild: boolean): string {
  const apiUrl = value?.trim().replace(/\/+$/, '');
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTP or HTTPS URL, received ${apiUrl}`);
  }
  if (isReleaseBuild && !apiUrl.startsWith('https:')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in a release build, received ${apiUrl}`);
  }
  return apiUrl;
}
