import { mealPlanSchema, type MealPlan, type MessageKind } from '../../../api/schemas/coach';
import { createTextSchema } from '../../../api/schemas/text';
import { ApiError } from '../http/ApiError';

export interface ReplyContent {
  replyText: string;
  mealPlan?: MealPlan;
}

/** A reasoning model puts its private reasoning in this element, before the reply. */
const REASONING_PATTERN = /^\s*<think>.*?(<\/think>|$)/s;

const replyTextSchema = createTextSchema(12_000).min(1);

/** Drops any prose or code fence around the JSON object. */
function parseMealPlan(text: string): MealPlan {
  const json = text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
  return mealPlanSchema.parse(JSON.parse(json));
}

export function parseReply(kind: MessageKind, modelText: string): ReplyContent {
  const text = modelText.replace(REASONING_PATTERN, '');
  try {
    return kind === 'mealPlan'
      ? { replyText: '', mealPlan: parseMealPlan(text) }
      : { replyText: replyTextSchema.parse(text) };
  } catch (cause) {
    throw new ApiError('coachFailed', `the model's reply is not valid for kind ${kind}`, { cause });
  }
}
