import { reaction } from 'mobx';
import { useEffect } from 'react';
import { showToast } from '../components/toasts';
import { useSaves, useUpdate } from '../hooks/useStores';
import { stopAll } from '../stores/support';
import type { UpdateOutcome, UpdateReport } from '../stores/UpdateStore';

const STILL_WORKS = 'Your saved guide still works.';

const UPDATE_TOASTS: Record<UpdateOutcome, Parameters<typeof showToast>> = {
  updated: ['good', 'Guide updated'],
  current: ['good', 'The guide is up to date'],
  offline: ['plain', 'You’re offline', STILL_WORKS],
  unreachable: ['plain', 'Couldn’t check for updates', STILL_WORKS],
  rejected: ['plain', 'The update couldn’t be used', STILL_WORKS],
  notSaved: [
    'danger',
    'Couldn’t save the update',
    `The phone may be full. ${STILL_WORKS}`,
  ],
};

/** The less the visitor asked for a check, the less they hear of it. */
function isWorthSaying({ outcome, trigger }: UpdateReport): boolean {
  return {
    visitor: true,
    launch: outcome !== 'current' && outcome !== 'offline',
    return: outcome === 'updated',
    firstLaunch: false,
  }[trigger];
}

/** Words the outcome of each update check, and every save that fails. */
export function useOutcomeToasts(): void {
  const update = useUpdate();
  const saves = useSaves();
  useEffect(
    () =>
      stopAll(
        reaction(
          () => update.report,
          (report) =>
            report &&
            isWorthSaying(report) &&
            showToast(...UPDATE_TOASTS[report.outcome]),
        ),
        reaction(
          () => saves.lastFailure,
          (failure) =>
            showToast(
              'danger',
              `Couldn’t save your ${failure?.thing}`,
              'The phone may be full. Free some space and try again.',
            ),
        ),
      ),
    [update, saves],
  );
}
