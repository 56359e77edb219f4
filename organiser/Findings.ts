import { explainError } from './userError';

const inSheetOrder = new Intl.Collator('en', { numeric: true }).compare;

/** Gathers all that a build has to say, so that it is said at once. */
export class Findings {
  private readonly stops = new Set<string>();
  private readonly remarks = new Set<string>();

  /** Something wrong or ambiguous. Nothing is published while there is one. */
  stop(place: string, message: string): void {
    this.stops.add(`${place}: ${message}`);
  }

  /** Something left out or worked out, which the build goes on past. */
  note(place: string, message: string): void {
    this.remarks.add(`${place}: ${message}`);
  }

  /** The result of `step`, or undefined once its refusal is recorded. */
  attempt<T>(place: string, step: () => T): T | undefined {
    try {
      return step();
    } catch (error) {
      const message = explainError(error);
      if (message === null) {
        throw error;
      }
      this.stop(place, message);
      return undefined;
    }
  }

  get problems(): string[] {
    return [...this.stops].sort(inSheetOrder);
  }

  get notes(): string[] {
    return [...this.remarks].sort(inSheetOrder);
  }
}
