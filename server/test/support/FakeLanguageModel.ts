import type { LanguageModel, Prompt } from '../../src/coach/languageModel';

export class FakeLanguageModel implements LanguageModel {
  readonly prompts: Prompt[] = [];
  replyText = 'Keep it easy today.';
  private onNextCall?: (resume: () => void) => void;

  async generateText(prompt: Prompt) {
    this.prompts.push(prompt);
    const { onNextCall } = this;
    this.onNextCall = undefined;
    if (onNextCall) await new Promise<void>(onNextCall);
    return this.replyText;
  }

  /** Resolves when the next call arrives, with the function that lets it return. */
  suspendNextCall() {
    return new Promise<() => void>((resolve) => {
      this.onNextCall = resolve;
    });
  }
}
