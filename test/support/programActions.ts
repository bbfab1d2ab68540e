import { pressButton, pressControl } from './renderApp';

/** Starts on any tab. */
export async function openPrograms(): Promise<void> {
  await pressControl('tab', 'Train');
  await pressButton('Programs');
}

/** Works on Mode Picker. `label` is the name and the duration, such as "Sprints, 20 min". */
export async function selectProgram(label: string): Promise<void> {
  await pressButton(/Add a program/);
  await pressButton(label);
}
