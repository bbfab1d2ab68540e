import type { SessionSummary } from '../../../api/schemas/coach';
import type { Language } from '../../../domain/preferences';
import type { PromptData } from '../../../server/src/coach/buildPrompt';
import { M_PER_MILE } from '../../../utils/units';

interface FeedbackTemplate {
  noSession: string;
  formatTotals: (durationMin: number, distance: string, kcal: number) => string;
  formatPower: (powerW: number) => string;
  formatHr: (hr: number) => string;
  afterHardSession: string;
  afterOtherSession: string;
}

const TEMPLATES: Record<Language, FeedbackTemplate> = {
  en: {
    noSession: 'I have no workout to review yet. Finish one and ask me again.',
    formatTotals: (durationMin, distance, kcal) =>
      `Good work: ${distance} in ${durationMin} min, for about ${kcal} kcal.`,
    formatPower: (powerW) => `You held an average of ${powerW} W.`,
    formatHr: (hr) => `Your heart rate averaged ${hr} bpm.`,
    afterHardSession: 'Much of that was in zones 4 and 5. Next time, go easy for 30 minutes.',
    afterOtherSession: 'Next time, keep the same effort and add three brisk one-minute pushes.',
  },
  de: {
    noSession: 'Ich habe noch kein Training zum Auswerten. Frag mich nach dem nächsten wieder.',
    formatTotals: (durationMin, distance, kcal) =>
      `Gut gemacht: ${distance} in ${durationMin} Min., etwa ${kcal} kcal.`,
    formatPower: (powerW) => `Du hast im Schnitt ${powerW} W gehalten.`,
    formatHr: (hr) => `Dein Puls lag im Schnitt bei ${hr}.`,
    afterHardSession: 'Viel davon lag in Zone 4 und 5. Mach nächstes Mal 30 lockere Minuten.',
    afterOtherSession: 'Bleib nächstes Mal bei diesem Tempo und bau drei zügige Minuten ein.',
  },
  es: {
    noSession: 'Aún no tengo ningún entrenamiento que revisar. Termina uno y vuelve a preguntar.',
    formatTotals: (durationMin, distance, kcal) =>
      `Buen trabajo: ${distance} en ${durationMin} min, unas ${kcal} kcal.`,
    formatPower: (powerW) => `Mantuviste una media de ${powerW} W.`,
    formatHr: (hr) => `Tu pulso medio fue de ${hr} ppm.`,
    afterHardSession: 'Buena parte fue en zonas 4 y 5. La próxima vez, haz 30 minutos suaves.',
    afterOtherSession: 'La próxima vez, mantén el esfuerzo y añade tres minutos rápidos.',
  },
};

function isHardSession({ zoneDurationsS = [], durationS }: SessionSummary): boolean {
  const [zone4S = 0, zone5S = 0] = zoneDurationsS.slice(3);
  return zone4S + zone5S > durationS / 3;
}

export function buildFeedback({ sessionSummary, profile, language }: PromptData): string {
  const template = TEMPLATES[language];
  if (!sessionSummary) return template.noSession;

  const { durationS, distanceM, kcal, avgPowerW, avgHr } = sessionSummary;
  const isImperial = profile?.units === 'imperial';
  const distance = (distanceM / (isImperial ? M_PER_MILE : 1000)).toLocaleString(language, {
    style: 'unit',
    unit: isImperial ? 'mile' : 'kilometer',
    maximumFractionDigits: 1,
  });
  const sentences = [template.formatTotals(Math.round(durationS / 60), distance, Math.round(kcal))];
  if (avgPowerW) sentences.push(template.formatPower(Math.round(avgPowerW)));
  if (avgHr) sentences.push(template.formatHr(Math.round(avgHr)));

  const nextStep = isHardSession(sessionSummary)
    ? template.afterHardSession
    : template.afterOtherSession;
  return `${sentences.join(' ')}\n\n${nextStep}`;
}
