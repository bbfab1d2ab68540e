import type { ProgramProblem } from './programSchema';

type ProgramFileReason =
  | ProgramProblem
  | 'tooLarge'
  | 'malformed'
  | 'notWorkout'
  | 'distanceBased'
  | 'unsupportedSport'
  | 'unsupportedStep'
  | 'missingDuration'
  | 'invalidValue';

/** The cause for which a workout file cannot become a program. Each has a message on screen. */
export class ProgramFileError extends Error {
  constructor(
    readonly reason: ProgramFileReason,
    /** The line number, element or attribute that the message names. */
    readonly detail = '',
  ) {
    super(`workout file rejected: ${reason} ${detail}`.trim());
    this.name = 'ProgramFileError';
  }
}
