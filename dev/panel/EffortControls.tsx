import type { ReactElement } from 'react';

import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Stepper } from '../../components/Stepper';
import { clampNumber, roundToDigits } from '../../utils/numbers';

const EFFORT_CHOICES = [
  { value: 0, label: 'Rest' },
  { value: 0.25, label: 'Easy' },
  { value: 0.5, label: 'Steady' },
  { value: 0.75, label: 'Hard' },
];
/** Small enough to reach any target band of Momentum Quest. */
const EFFORT_STEP = 0.025;

interface EffortControlsProps {
  effort: number;
  onChange: (effort: number) => void;
}

export function EffortControls({ effort, onChange }: EffortControlsProps): ReactElement {
  return (
    <>
      <ChoiceGroup label="Effort" choices={EFFORT_CHOICES} value={effort} onChange={onChange} />
      <Stepper
        label="Effort (%)"
        valueText={(effort * 100).toFixed(1)}
        onStep={(direction) =>
          onChange(clampNumber(roundToDigits(effort + direction * EFFORT_STEP, 3), 0, 1))
        }
      />
    </>
  );
}
