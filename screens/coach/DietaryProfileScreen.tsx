import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { CoachStackParamList, TabScreenProps } from '../../navigation/types';
import { DietaryProfileEditor } from './DietaryProfileEditor';
import { useDietaryProfile } from './useDietaryProfile';

export function DietaryProfileScreen({
  navigation,
  route,
}: TabScreenProps<CoachStackParamList, 'DietaryProfile'>): ReactElement {
  const { t } = useTranslation();
  const query = useDietaryProfile();
  const isForMealPlan = route.params?.isForMealPlan ?? false;

  function returnToCoach(): void {
    if (!isForMealPlan) Toast.show({ type: 'success', text1: t('dietary.saved') });
    navigation.popTo('Coach', { isMealPlanRequested: isForMealPlan });
  }

  if (query.data === undefined) {
    return (
      <Screen title={t('dietary.title')} hasBackButton>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <DietaryProfileEditor
      profile={query.data}
      saveLabel={t(isForMealPlan ? 'dietary.saveAndPlan' : 'common.save')}
      onSaved={returnToCoach}
    />
  );
}
