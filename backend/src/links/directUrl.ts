/** Returns the address of the file itself when `url` opens it in a viewer that needs scripts. */
export function getDirectUrl(url: URL): URL {
  const { hostname, pathname, searchParams } = url;
  const [, googleType, googleId] = /^\/(file|document)\/d\/([\w-]{10,})/.exec(pathname) ?? [];
  if (hostname === 'drive.google.com' && googleType === 'file')
    return new URL(`/uc?export=download&id=${googleId}`, url);
  if (hostname === 'docs.google.com' && googleType === 'document')
    return new URL(`/document/d/${googleId}/export?format=pdf`, url);
  if (/^(?:www\.)?dropbox\.com$/.test(hostname)) {
    const directUrl = new URL(url);
    directUrl.searchParams.set('dl', '1');
    return directUrl;
  }
  // The viewers of PDF.js and Google Docs.
  const viewedFile = /viewer|gview/.test(pathname)
    ? (searchParams.get('file') ?? searchParams.get('url'))
    : null;
  return viewedFile && URL.canParse(viewedFile, url.href) ? new URL(viewedFile, url) : url;
}
