import { createFeedbackSender } from '../../adapters/http/feedbackSender';
import { request } from '../../adapters/http/request';
import { EventHost } from '../../dev/simulation/EventHost';
import { HOST_URL } from '../../dev/simulation/Network';
import type { PlantedFault } from '../../dev/simulation/World';
import type { FeedbackPost } from '../../src/domain/feedback';
import { SECOND } from '../../src/domain/time';
import type { Database, SqlStatement } from '../../src/services/persistence';

function faultyBatch(
  batch: (
    sound: Database['batch'],
    statements: SqlStatement[],
  ) => Promise<void>,
): PlantedFault {
  return {
    services: ({ openDatabase }) => ({
      async openDatabase(name) {
        const sound = await openDatabase(name);
        return { ...sound, batch: (all) => batch(sound.batch, all) };
      },
    }),
  };
}

const writesTo = (table: string, [[sql]]: SqlStatement[]) =>
  sql.includes(`INTO ${table}`);

export const nonAtomicBatch = faultyBatch(async (batch, statements) => {
  const isMigration = statements[0][0].startsWith('CREATE');
  for (const part of isMigration
    ? [statements]
    : statements.map((it) => [it])) {
    await batch(part);
  }
});

export const lostWriteTo = (table: string) =>
  faultyBatch(async (batch, statements) => {
    const [[sql, values]] = statements;
    const undo: SqlStatement = [
      `DELETE FROM ${table} WHERE rowid = last_insert_rowid()`,
    ];
    await batch(
      writesTo(table, statements) ? [[sql, values], undo] : statements,
    );
  });

export const swallowedWriteError = faultyBatch((batch, statements) =>
  writesTo('favourites', statements)
    ? batch(statements).catch(() => {})
    : batch(statements),
);

export const forgottenEventIds = faultyBatch((batch, statements) =>
  batch(statements.filter((it) => !writesTo('events', [it]))),
);

export const senderThatTrustsAny200: PlantedFault = {
  services: (_, transport) => ({
    feedback: {
      async send(post) {
        const url = `${HOST_URL}/feedback`;
        const body = JSON.stringify(post);
        await request(transport, { url, body, patience: 20 * SECOND });
      },
    },
  }),
};

export const senderThatWaitsForEver: PlantedFault = {
  services: (_, { Xhr, clock }) => ({
    feedback: createFeedbackSender(HOST_URL, {
      Xhr,
      clock: { ...clock, after: () => () => {} },
    }),
  }),
};

export const hostThatStoresRepeats: PlantedFault = {
  Host: class extends EventHost {
    protected store(post: FeedbackPost) {
      this.feedback.push(post);
      return 201;
    }
  },
};

export const mapThatStaysConnected: PlantedFault = {
  services: ({ mapPacks }) => ({
    mapPacks: { ...mapPacks, setConnected: () => mapPacks.setConnected(true) },
  }),
};
