import type {Ref} from 'react';

export interface BrowserState {
  url: string;
  isLoading: boolean;
  canGoBack: boolean;
}

export interface BrowserViewHandle {
  goBack(): void;
}

export interface BrowserViewProps {
  ref: Ref<BrowserViewHandle>;
  initialUrl: string;
  /** Called before each navigation. A URL that it rejects is not loaded or handed to another app. */
  isUrlAllowed: (url: string) => boolean;
  onStateChange: (state: BrowserState) => void;
  onLoadError: () => void;
}
