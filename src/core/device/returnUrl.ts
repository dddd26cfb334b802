function removeQueryAndFragment(url: string): string {
  return url.replace(/[?#].*$/, '');
}

/** Whether `url` equals `returnUrl`, ignoring query strings and fragments. */
export function isReturnUrl(url: string, returnUrl: string): boolean {
  return removeQueryAndFragment(url) === removeQueryAndFragment(returnUrl);
}
