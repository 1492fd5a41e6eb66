import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { BareInput } from '@/components/ui/Input';
import { validateName } from '@/core/text/characters';
import { CJK_PATTERN, CJK_SCALE, fitFontSize } from '@/core/text/fitFontSize';
import { WORKOUT_LIMITS } from '@/core/workouts/workout';
import { useDraft, useDraftStore } from '@/state/draft';
import { layout } from '@/theme/layoutStyles';
import { useContentWidth } from '@/theme/useWindowSize';

import { useEditorStyles } from './EditorScreen.styles';

/** The gutters, the back button and the pencil. */
const WIDTH_BESIDE_NAME = 92;

export const NameField = () => {
  const { t } = useTranslation();
  const styles = useEditorStyles();
  const { updateDraft, setActiveRound } = useDraftStore();
  const name = useDraft((state) => state.draft.name);
  const wasSaveRejected = useDraft((state) => state.saveError !== undefined);
  const [isFocused, setIsFocused] = useState(false);
  const nameBox = { width: useContentWidth() - WIDTH_BESIDE_NAME, height: 39, maxFontSize: 32 };
  const fontSize = fitFontSize(name, nameBox) * (CJK_PATTERN.test(name) ? CJK_SCALE : 1);
  const errorCode = validateName(name, WORKOUT_LIMITS.maxNameLength);
  const isErrorShown = errorCode === 'nameTooLong' || (errorCode && wasSaveRejected);

  return (
    <View style={layout.fill}>
      <View style={[layout.row, styles.nameFrame, isFocused && styles.nameFrameFocused]}>
        <BareInput
          aria-label={t('editor.name')}
          placeholder={t('editor.name')}
          testID="workout-name"
          enterKeyHint="done"
          maxFontSizeMultiplier={1.2}
          selectTextOnFocus
          style={[styles.nameInput, { fontSize }]}
          value={name}
          onChangeText={(text) => updateDraft({ name: text })}
          onFocus={() => {
            setIsFocused(true);
            setActiveRound(undefined);
          }}
          onBlur={() => setIsFocused(false)}
        />
        <Icon name="pencil" size={16} tone="muted" />
      </View>
      <ErrorText
        message={
          isErrorShown ? t(`input.${errorCode}`, { max: WORKOUT_LIMITS.maxNameLength }) : undefined
        }
      />
    </View>
  );
};
