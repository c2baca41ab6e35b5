import type { ItemChanges, ItemField } from '@wayword/contract/trip-item';

import type { TestApp } from '../../support/device/test-app';
import type { Fetch } from '../../support/fault-switch';
import { matchEndpoint } from '../../support/match-endpoint';

export type FieldEdit = {
  app: TestApp;
  itemId: string;
  field: ItemField;
  value: unknown;
  /** Its author was shown that it lost, and has acted on that. */
  isResolved?: boolean;
};
export type History = ReturnType<typeof createHistory>;

/** What the users did, in true order, and which of their values the server ever held. */
export function createHistory() {
  const edits: FieldEdit[] = [];
  const storedValues = new Set<string>();

  return {
    edits,
    tripIdsByItemId: new Map<string, string>(),
    removals: [] as { app: TestApp; itemId: string }[],
    tripIds: new Set<string>(),
    /** The author and last text of each tip that was not deleted. */
    tips: new Map<string, { app: TestApp; authorId: string; body: string }>(),
    recordEdit(app: TestApp, itemId: string, changes: ItemChanges) {
      for (const [field, value] of Object.entries(changes)) {
        edits.push({ app, itemId, field: field as ItemField, value });
      }
    },
    recordResolution(app: TestApp, itemId: string, changes: ItemChanges) {
      for (const edit of edits) {
        edit.isResolved ||=
          edit.app === app && edit.itemId === itemId && changes[edit.field] === edit.value;
      }
    },
    wasStored: ({ itemId, field, value }: FieldEdit) =>
      storedValues.has(`${itemId} ${field} ${value}`),
    /** Reads item edits' replies at the server, before a fault can lose them. */
    observeServer(fetch: Fetch): Fetch {
      return async (request) => {
        const response = await fetch(request);
        if (!response.ok || matchEndpoint(request).operationId !== 'editItem') return response;
        const text = await response.text();
        const { item } = JSON.parse(text);
        for (const field in item) storedValues.add(`${item.id} ${field} ${item[field]}`);
        return new Response(text, response);
      };
    },
  };
}
