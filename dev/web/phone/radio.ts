import type { Conditions } from '../../standins/conditions';
import type { Watchable } from '../../standins/watchable';

/**
 * The browser's XMLHttpRequest behind the simulated phone's radio. Offline, a
 * new request fails without being sent and one under way is cut off.
 */
export function xhrThroughRadio(
  conditions: Watchable<Conditions>,
): typeof XMLHttpRequest {
  return class extends XMLHttpRequest {
    send(body?: XMLHttpRequestBodyInit | null): void {
      if (!conditions.value.online) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
        return;
      }
      const stopWatching = conditions.watch(({ online }) => {
        if (online === false) {
          this.abort();
        }
      });
      this.addEventListener('loadend', stopWatching);
      super.send(body);
    }
  };
}
