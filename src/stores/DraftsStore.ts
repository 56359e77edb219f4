import type {
  FeedbackDraft,
  FeedbackFields,
  FeedbackForm,
} from '../domain/feedback';
import type { Services } from '../services';
import type { GuideStore } from './GuideStore';
import type { MarkSet } from './MarkSet';
import type { OutboxStore } from './OutboxStore';
import { observeStore } from './support';

export type OpenDraft = Pick<FeedbackDraft, 'id' | 'fields'>;

/** Half-written feedback, kept until it is submitted or cleared. */
export class DraftsStore {
  /** By the draft's id. Rewording one of these would come too late. */
  private readonly submitting = new Map<string, Promise<boolean>>();

  constructor(
    private readonly services: Services,
    private readonly marks: MarkSet<FeedbackDraft>,
    private readonly guide: GuideStore,
    private readonly outbox: OutboxStore,
  ) {
    observeStore(this);
  }

  /** The latest draft, about that exhibitor if one is given; or a blank one. */
  open(exhibitorId: string | null): OpenDraft {
    const [latest] = this.marks.current
      .filter(
        ({ id, fields }) =>
          !this.outbox.has(id) &&
          !this.submitting.has(id) &&
          (!exhibitorId ||
            (fields.topic === 'exhibitor' &&
              fields.exhibitorId === exhibitorId)),
      )
      .sort((a, b) => b.editedAt - a.editedAt);
    return latest ?? this.blank(exhibitorId);
  }

  /** A form with nothing typed or rated is not worth keeping. */
  keep(id: string, fields: FeedbackFields): Promise<boolean> {
    const { rating, message, name, contact } = fields;
    const editedAt = this.services.clock.now();
    const started = rating !== null || (message + name + contact).trim() !== '';
    return this.marks.edit(id, started ? { fields, editedAt } : null);
  }

  /** Moves a draft into the outbox. If that fails, the draft stays. */
  submit(id: string, form: FeedbackForm): Promise<boolean> {
    const submission =
      this.submitting.get(id) ??
      this.moveToOutbox(id, form).finally(() => this.submitting.delete(id));
    this.submitting.set(id, submission);
    return submission;
  }

  private async moveToOutbox(id: string, form: FeedbackForm): Promise<boolean> {
    const exhibitorId = form.topic === 'exhibitor' ? form.exhibitorId : null;
    const exhibitor = exhibitorId && this.guide.current?.exhibitor(exhibitorId);
    // Typing that was stored after the move would bring the draft back.
    await this.marks.flush();
    const queued = await this.outbox.add({
      ...form,
      id,
      exhibitorId,
      exhibitorName: exhibitor ? exhibitor.name : null,
    });
    if (queued) {
      this.marks.edit(id, null);
    }
    return queued;
  }

  private blank(exhibitorId: string | null): OpenDraft {
    return {
      id: this.services.newId(),
      fields: {
        topic: exhibitorId ? 'exhibitor' : 'event',
        exhibitorId,
        rating: null,
        message: '',
        name: '',
        contact: '',
      },
    };
  }
}
