import { EventEmitter } from 'node:events';
import type { Xhr } from '../../adapters/http/request';
import type { Ending, Network } from './Network';

/** An XMLHttpRequest for the real HTTP clients, on the simulated network. */
export function xhrOn(network: Network): new () => Xhr {
  return class implements Xhr {
    status = 0;
    responseText = '';
    responseURL = '';
    private readonly events = new EventEmitter();
    private url = '';
    private contentType = '';
    private aborted = false;

    open(_method: string, url: string): void {
      this.url = url;
    }

    setRequestHeader(): void {}

    getResponseHeader(name: string): string | null {
      return name === 'Content-Type' ? this.contentType : null;
    }

    addEventListener: Xhr['addEventListener'] = (name, listener) =>
      this.events.on(name, listener);

    send(body?: string): void {
      network.exchange(this.url, body).then((ending) => this.end(ending));
    }

    abort(): void {
      this.aborted = true;
      this.events.emit('abort');
    }

    private end(ending: Ending): void {
      if (this.aborted || ending === 'silence') {
        return;
      }
      if (ending === 'error') {
        this.events.emit('error');
        return;
      }
      this.status = ending.status;
      this.responseText = ending.text;
      this.responseURL = ending.url;
      this.contentType = ending.contentType;
      const loaded = ending.text.length;
      this.events.emit('progress', {
        lengthComputable: false,
        loaded,
        total: 0,
      });
      this.events.emit('load');
    }
  };
}
