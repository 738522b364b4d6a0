export interface ArticleWebViewProps {
  url: string;
  /** The accessible name. */
  title: string;
  onLoad: () => void;
  onError: () => void;
}
