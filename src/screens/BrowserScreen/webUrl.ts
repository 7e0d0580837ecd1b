// React Native's URL class reads the host of "https://brunch.co.kr/@name" as "name".
const WEB_URL = /^https?:\/\/(?:[^/\\?#]*@)?([^\s/\\?#@:]+)(?::\d+)?(?:[/\\?#]|$)/i;

/** Returns the host of an HTTP or HTTPS URL, or undefined for any other text. */
export function getWebHost(url: string): string | undefined {
  return WEB_URL.exec(url)?.[1]?.toLowerCase();
}

export function isWebUrl(url: string): boolean {
  return WEB_URL.test(url);
}
