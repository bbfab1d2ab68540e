import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../components/PickerField';
import { UNIT_SYSTEMS, type UnitSystem } from '../../domain/profile';

interface UnitsPickerProps {
  value: UnitSystem;
  onChange: (units: UnitSystem) => void;
}

export function UnitsPicker({ value, onChange }: UnitsPickerProps): ReactElement {
  const { t } = useTranslation();
  const choices = UNIT_SYSTEMS.map((units) => ({
    value: units,
    label: t(`profile.unitSystems.${units}`),
  }));
  return (
    <PickerField label={t('profile.units')} choices={choices} value={value} onChange={onChange} />
  );
}
