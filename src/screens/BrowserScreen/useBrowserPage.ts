import {useCallback, useState} from 'react';

import type {BrowserState} from '@/services/browser/BrowserView';

import {isWebUrl} from './webUrl';

interface Page extends BrowserState {
  /** The URL that the view loads when it mounts. */
  initialUrl: string;
  hasFailed: boolean;
}

interface BrowserPage {
  page: Page;
  updatePage: (state: BrowserState) => void;
  markFailed: () => void;
  reloadPage: () => void;
}

export function useBrowserPage(url: string): BrowserPage {
  const [page, setPage] = useState(() => createPage(url));
  // A web view reports about:blank before its first page and after a failed one.
  const updatePage = useCallback(
    (state: BrowserState) =>
      setPage(current => (isWebUrl(state.url) ? {...current, ...state} : current)),
    [],
  );
  const markFailed = useCallback(() => setPage(current => ({...current, hasFailed: true})), []);
  return {page, updatePage, markFailed, reloadPage: () => setPage(createPage(page.url))};
}

function createPage(url: string): Page {
  // Release builds refuse cleartext HTTP, and many sites listed as http:// also serve HTTPS.
  const initialUrl = url.replace(/^http:/i, 'https:');
  return {url, initialUrl, isLoading: true, canGoBack: false, hasFailed: false};
}
