import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Section } from '../../components/Section';
import { useAccountServices } from '../../context/AccountServicesContext';
import {
  APPEARANCES,
  DATE_FORMATS,
  FIRST_WEEKDAYS,
  LANGUAGES,
  TIME_FORMATS,
  type Preferences,
} from '../../domain/preferences';
import { useAction } from '../../hooks/useAction';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { useProfile } from '../../hooks/useProfile';
import { UnitsPicker } from '../account/UnitsPicker';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const profileUpdate = useAction(useAccountServices().updateProfile);
  return (
    <Section title={t('settings.display')}>
      <PreferenceChoice
        name="appearance"
        values={APPEARANCES}
        getLabel={(value) => t(`settings.appearances.${value}`)}
      />
      <PreferenceChoice
        name="language"
        values={LANGUAGES}
        getLabel={(value) => t(`settings.languages.${value}`)}
      />
      <UnitsPicker value={profile.units} onChange={(units) => profileUpdate.mutate({ units })} />
      <PreferenceChoice
        name="dateFormat"
        values={DATE_FORMATS}
        getLabel={(value) => t(`settings.dateFormats.${value}`)}
      />
      <PreferenceChoice
        name="timeFormat"
        values={TIME_FORMATS}
        getLabel={(value) => t(`settings.timeFormats.${value}`)}
      />
      <PreferenceChoice
        name="firstWeekday"
        values={FIRST_WEEKDAYS}
        getLabel={(value) => t(`settings.weekdays.${value}`)}
      />
    </Section>
  );
}

type ChoiceName = 'appearance' | 'language' | 'dateFormat' | 'timeFormat' | 'firstWeekday';

interface PreferenceChoiceProps<Name extends ChoiceName> {
  name: Name;
  values: readonly Preferences[Name][];
  getLabel: (value: Preferences[Name]) => string;
}

function PreferenceChoice<Name extends ChoiceName>({
  name,
  values,
  getLabel,
}: PreferenceChoiceProps<Name>): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const labelKey: `settings.${ChoiceName}` = `settings.${name}`;
  return (
    <ChoiceGroup
      label={t(labelKey)}
      isLabelVisible
      choices={values.map((value) => ({ value, label: getLabel(value) }))}
      value={preferences[name]}
      onChange={(value) => updatePreferences({ [name]: value })}
    />
  );
}
