/** The argument of `onShouldStartLoadWithRequest`. Despite its types, Android sends only `url`. */
export interface WebViewRequest {
  url: string;
  isTopFrame?: boolean;
  navigationType?: string;
}
