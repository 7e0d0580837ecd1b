import {type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';

import type {BrowserViewProps} from '@/services/browser/BrowserView';

import {getDeviceState} from '../deviceStore';

const LINKS = [
  {label: 'Link to another site', url: 'https://other.example/page'},
  {label: 'Link to another app', url: 'intent://open#Intent;scheme=example;end'},
];

/** Shows the address in place of the page, so it loads nothing. It fails to load while offline. */
export function BrowserStandIn({
  ref,
  initialUrl,
  isUrlAllowed,
  onStateChange,
  onLoadError,
}: BrowserViewProps): ReactElement {
  const [followedUrls, setFollowedUrls] = useState<string[]>([]);
  const url = followedUrls.at(-1) ?? initialUrl;

  useImperativeHandle(ref, () => ({goBack: () => setFollowedUrls(urls => urls.slice(0, -1))}));

  const reportLoad = useEffectEvent(() => {
    onStateChange({url, isLoading: false, canGoBack: followedUrls.length > 0});
    if (getDeviceState().connectivity === 'offline') onLoadError();
  });
  useEffect(() => reportLoad(), [followedUrls]);

  function followLink(linkUrl: string): void {
    if (isUrlAllowed(linkUrl)) setFollowedUrls([...followedUrls, linkUrl]);
  }

  return (
    <article className="web-page" aria-label="Web page">
      <h1>Web page</h1>
      <p>The preview loads no outside page. A phone shows this one:</p>
      <p>{url}</p>
      {LINKS.map(link => (
        <button key={link.url} onClick={() => followLink(link.url)}>
          {link.label}
        </button>
      ))}
    </article>
  );
}
