import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/theme/layoutStyles';

import { ButtonRow } from '../layout/ButtonRow';
import { ScrollBody } from '../layout/ScrollBody';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export interface Confirmation {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** A second way to confirm. */
  alternative?: { label: string; onConfirm: () => void };
}

interface ConfirmPromptProps extends Confirmation {
  /** Called for every button, after any confirming callback. */
  onClose: () => void;
}

/** The content of a sheet that asks before an action. */
export const ConfirmPrompt = (props: ConfirmPromptProps) => {
  const { message, confirmLabel, cancelLabel, isDestructive, alternative, onConfirm, onClose } =
    props;
  const { t } = useTranslation();
  const variant = isDestructive ? 'danger' : 'primary';
  const confirmAndClose = (confirm: () => void) => {
    confirm();
    onClose();
  };
  return (
    <>
      <ScrollBody>
        <Text tone="muted">{message}</Text>
      </ScrollBody>
      <View style={[layout.gutter, layout.tightStack]}>
        {alternative && (
          <Button
            variant={variant}
            label={alternative.label}
            onPress={() => confirmAndClose(alternative.onConfirm)}
          />
        )}
        <ButtonRow>
          <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
          <Button
            variant={variant}
            label={confirmLabel}
            testID="confirm"
            onPress={() => confirmAndClose(onConfirm)}
          />
        </ButtonRow>
      </View>
    </>
  );
};
