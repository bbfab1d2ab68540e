import type { LanguageModel } from '../../../server/src/coach/languageModel';
import type { PromptData } from '../../../server/src/coach/buildPrompt';
import { buildChatReply } from './buildChatReply';
import { buildFeedback } from './buildFeedback';
import { buildMealPlan } from './buildMealPlan';

/** Answers from templates, using the data in the prompt's last message. */
export const cannedModel: LanguageModel = {
  async generateText({ messages }) {
    const data = JSON.parse(messages.at(-1)?.content ?? '') as PromptData;
    switch (data.kind) {
      case 'chat':
        return buildChatReply(data);
      case 'feedback':
        return buildFeedback(data);
      case 'mealPlan':
        return JSON.stringify(buildMealPlan(data));
    }
  },
};
