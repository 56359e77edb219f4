import type { HostReply } from './request';

const STARTS_AS_JSON = /^\s*[[{"]/;
const ANY_TAG = /<[a-z!]/i;
const PAGE_TAG = /<(!doctype html|html|head|body|meta|script)\b/i;

/**
 * Whether a reply is a web page, such as a Wi-Fi login. The content type alone
 * does not settle it: PHP labels even an empty reply as HTML.
 */
export function isWebPage({ text, contentType }: HostReply): boolean {
  const tag = /html/i.test(contentType) ? ANY_TAG : PAGE_TAG;
  return !STARTS_AS_JSON.test(text) && tag.test(text);
}

/** Irons out what a platform may respell: case, escapes and default ports. */
function comparable(url: string): string {
  return encodeURI(url)
    .replace(/%25/g, '%')
    .toLowerCase()
    .replace(/^(https:\/\/[^/]+):443\/|^(http:\/\/[^/]+):80\//, '$1$2/');
}

/** Phones follow every redirect, and leave only the final address to show it. */
export function wasRedirected(reply: HostReply, askedUrl: string): boolean {
  return comparable(reply.url) !== comparable(askedUrl);
}
