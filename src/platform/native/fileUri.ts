const FILE_SCHEME = 'file://';

/** Paths hold unescaped names, such as a pet's, and the libraries take URIs. An Android `content:` URI is its own path. */
export function toUri(path: string): string {
  return path.startsWith('/') ? FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/') : path;
}

export function toPath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) return uri;
  return decodeURIComponent(uri.slice(FILE_SCHEME.length)).replace(/\/$/, '');
}
