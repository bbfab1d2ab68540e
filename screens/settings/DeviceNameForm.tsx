import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import type { Device } from '../../domain/device';
import { useUpdateDevice } from '../../hooks/useDevices';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

const MAX_NAME_LENGTH = 40;

export function DeviceNameForm({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const updateDevice = useUpdateDevice(device.id);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(
      z.object({ name: z.string().trim().min(1, t('pairedDevices.emptyName')) }),
    ),
    values: { name: device.name },
  });
  useDiscardGuard(formState.isDirty);

  const saveName = handleSubmit(({ name }) => {
    setValue('name', name, { shouldDirty: true });
    updateDevice({ name });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('pairedDevices.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void saveName()}
      />
      {formState.isDirty && (
        <Button label={t('pairedDevices.saveName')} onPress={() => void saveName()} />
      )}
    </>
  );
}
