import type { Language } from '../../../domain/preferences';
import type { PromptData } from '../../../server/src/coach/buildPrompt';

type Translations = Record<Language, string>;

/** The first topic whose pattern matches the message supplies the reply. */
const TOPICS: (Translations & { pattern: RegExp })[] = [
  {
    pattern: /chest|faint|dizz|brust|ohnm|schwindel|pecho|desmay|mareo/i,
    en: 'Please stop exercising. Chest pain, dizziness or fainting needs urgent care now. If it is severe or does not ease, call your local emergency number.',
    de: 'Bitte brich das Training ab. Brustschmerzen, Schwindel oder Ohnmacht müssen sofort ärztlich abgeklärt werden. Wähle den Notruf, wenn es stark ist oder anhält.',
    es: 'Deja de entrenar. El dolor de pecho, los mareos o los desmayos requieren atención urgente. Si es intenso o no se pasa, llama al número de emergencias.',
  },
  {
    pattern: /meal plan|essensplan|ernährungsplan|plan de comidas|menú/i,
    en: 'Tap "Meal plan" below. I will build a day around your dietary profile, and the app checks it for your allergies.',
    de: 'Tippe unten auf „Essensplan“. Ich stelle einen Tag nach deinem Ernährungsprofil zusammen, und die App prüft ihn auf deine Allergien.',
    es: 'Toca «Plan de comidas» abajo. Prepararé un día según tu perfil alimentario y la app lo revisará con tus alergias.',
  },
  {
    pattern: /\beat|food|protein|drink|\bess|trink|\bcomer|comida|proteína|beber/i,
    en: 'Keep it simple around training:\n\n- One to two hours before, have something light, such as a banana or some rice.\n- For sessions under an hour, water is enough.\n- Afterwards, aim for 20 to 30 g of protein with a normal meal.',
    de: 'Halte es rund ums Training einfach:\n\n- Iss ein bis zwei Stunden vorher etwas Leichtes, etwa eine Banane oder Reis.\n- Unter einer Stunde reicht Wasser.\n- Danach sind 20 bis 30 g Protein mit einer normalen Mahlzeit ein gutes Ziel.',
    es: 'No te compliques al entrenar:\n\n- Una o dos horas antes, toma algo ligero, como un plátano o arroz.\n- En sesiones de menos de una hora basta con agua.\n- Después, busca entre 20 y 30 g de proteína en una comida normal.',
  },
  {
    pattern: /sore|tired|sleep|recover|müde|schlaf|erhol|muskelkater|cansad|sueño|recuper/i,
    en: 'You get fitter while you recover. If your legs still feel heavy, swap today for 20 easy minutes in zone 1 or 2, and aim for seven to nine hours of sleep.\n\nLeave about two days between hard sessions.',
    de: 'Fitter wirst du in der Erholung. Sind die Beine noch schwer, mach heute 20 lockere Minuten in Zone 1 oder 2 und schlaf sieben bis neun Stunden.\n\nLass zwischen harten Trainings etwa zwei Tage Abstand.',
    es: 'Mejoras mientras te recuperas. Si aún notas las piernas pesadas, haz hoy 20 minutos suaves en zona 1 o 2 y duerme entre siete y nueve horas.\n\nDeja unos dos días entre sesiones duras.',
  },
  {
    pattern: /weight|\bfat\b|gewicht|abnehm|peso|adelgaz/i,
    en: 'Slow and steady lasts longest: about half a kilo a week is plenty.\n\nBuild up to 150 minutes of easy cardio a week, add two short strength sessions, and judge progress by the trend over a month.',
    de: 'Langsam hält am längsten: Etwa ein halbes Kilo pro Woche genügt.\n\nSteigere dich auf 150 lockere Minuten pro Woche, ergänze zwei kurze Krafttrainings und achte auf den Trend über einen Monat.',
    es: 'Ir poco a poco es lo que más dura: medio kilo por semana es suficiente.\n\nLlega a 150 minutos de cardio suave por semana, añade dos sesiones cortas de fuerza y fíjate en la tendencia del mes.',
  },
];

const DEFAULT_REPLY: Translations = {
  en: 'A good week has mostly easy work and a little that is hard:\n\n- Two sessions of 30 to 45 minutes at a pace where you can talk.\n- One interval session, such as 5 × 2 minutes hard with 2 minutes easy between.\n- At least one full rest day.\n\nWhen that feels comfortable, add five minutes to the easy sessions.',
  de: 'Eine gute Woche ist meist locker und nur ein wenig hart:\n\n- Zweimal 30 bis 45 Minuten in einem Tempo, bei dem du reden kannst.\n- Einmal Intervalle, etwa 5 × 2 Minuten hart mit 2 lockeren Minuten dazwischen.\n- Mindestens ein Ruhetag.\n\nFällt dir das leicht, verlängere die lockeren Trainings um fünf Minuten.',
  es: 'Una buena semana tiene mucho trabajo suave y un poco de intensidad:\n\n- Dos sesiones de 30 a 45 minutos a un ritmo que te permita hablar.\n- Una de intervalos, como 5 × 2 minutos fuertes con 2 suaves entre medias.\n- Al menos un día de descanso.\n\nCuando te resulte cómodo, añade cinco minutos a las sesiones suaves.',
};

export function buildChatReply({ message, language }: PromptData): string {
  const reply = TOPICS.find(({ pattern }) => pattern.test(message)) ?? DEFAULT_REPLY;
  return reply[language];
}
