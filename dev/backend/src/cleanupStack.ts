/** Releases resources in the reverse order of their acquisition. */
export class CleanupStack {
  private readonly actions: (() => Promise<unknown>)[] = [];

  add(action: () => Promise<unknown>): void {
    this.actions.push(action);
  }

  /** Runs each action once, also after another has failed. */
  async run(): Promise<void> {
    const action = this.actions.pop();
    if (!action) return;
    try {
      await action();
    } finally {
      await this.run();
    }
  }
}
