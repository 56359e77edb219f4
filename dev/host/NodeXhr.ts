import { EventEmitter } from 'node:events';
import type {
  Xhr,
  XhrEventName,
  XhrProgress,
} from '../../adapters/http/request';

/**
 * Enough of XMLHttpRequest to run the app's HTTP clients in Node, on real
 * sockets. Like a phone's, it follows redirects and unpacks compressed replies.
 */
export class NodeXhr implements Xhr {
  status = 0;
  responseText = '';
  responseURL = '';

  private readonly events = new EventEmitter();
  private readonly aborter = new AbortController();
  private readonly headers: Record<string, string> = {};
  private target = { method: 'GET', url: '' };
  private response: Response | null = null;

  open(method: string, url: string): void {
    this.target = { method, url };
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name] = value;
  }

  getResponseHeader(name: string): string | null {
    return this.response?.headers.get(name) ?? null;
  }

  addEventListener(
    name: XhrEventName,
    listener: (event: XhrProgress) => void,
  ): void {
    this.events.on(name, listener);
  }

  send(body?: string): void {
    this.exchange(body).then(
      () => this.events.emit('load'),
      () => this.events.emit(this.aborter.signal.aborted ? 'abort' : 'error'),
    );
  }

  abort(): void {
    this.aborter.abort();
  }

  private async exchange(body?: string): Promise<void> {
    this.response = await fetch(this.target.url, {
      method: this.target.method,
      headers: this.headers,
      signal: this.aborter.signal,
      body,
    });
    this.status = this.response.status;
    this.responseURL = this.response.url;
    if (this.response.body) {
      this.responseText = await this.readText(this.response.body.getReader());
    }
  }

  private async readText(
    reader: ReadableStreamDefaultReader<Uint8Array>,
  ): Promise<string> {
    const total = this.getResponseHeader('Content-Encoding')
      ? 0
      : Number(this.getResponseHeader('Content-Length'));
    const lengthComputable = total > 0;
    const chunks: Uint8Array[] = [];
    let loaded = 0;
    for (
      let next = await reader.read();
      !next.done;
      next = await reader.read()
    ) {
      chunks.push(next.value);
      loaded += next.value.length;
      this.events.emit('progress', { lengthComputable, loaded, total });
    }
    return Buffer.concat(chunks).toString();
  }
}
